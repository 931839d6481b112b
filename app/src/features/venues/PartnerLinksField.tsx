import { partnerKind, partnerKindLabels } from '@expat/contract/labels/partners';
import { getPartnerHost, type PartnerLink } from '@expat/contract/partner-links';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../i18n';
import { Button, Column, Field, IconButton, ListRow, Row } from '../../ui';
import { PartnerLinkSheet } from './PartnerLinkSheet';
import { useStrings } from './strings';

interface PartnerLinksFieldProps {
  value: PartnerLink[] | undefined;
  /** Receives only valid links, one of each kind at most. */
  onChange: (links: PartnerLink[]) => void;
}

export function PartnerLinksField({ value: links = [], onChange }: PartnerLinksFieldProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const [editedLink, setEditedLink] = useState<PartnerLink>();
  const otherLinks = links.filter(({ kind }) => kind !== editedLink?.kind);
  const freeKinds = partnerKind.options.filter((kind) => !otherLinks.some((link) => link.kind === kind));
  const [nextKind] = freeKinds;

  function saveLink(link: PartnerLink): void {
    onChange([...otherLinks, link]);
    setEditedLink(undefined);
  }

  return (
    <Field label={t('partnerLinks')} hint={t('partnerLinksHint')} isOptional>
      {links.map((link) => (
        <Row key={link.kind}>
          <Column isFlexible>
            <ListRow
              icon={Link}
              title={partnerKindLabels[link.kind][locale]}
              detail={getPartnerHost(link)}
              trailing={null}
              onPress={() => setEditedLink(link)}
            />
          </Column>
          <IconButton
            icon={X}
            tone="muted"
            label={t('removePartnerLink', { kind: partnerKindLabels[link.kind][locale] })}
            onPress={() => onChange(links.filter(({ kind }) => kind !== link.kind))}
          />
        </Row>
      ))}
      {nextKind && (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('addPartnerLink')}
          onPress={() => setEditedLink({ kind: nextKind, url: '' })}
        />
      )}
      {editedLink && (
        <PartnerLinkSheet
          link={editedLink}
          kinds={freeKinds}
          onSave={saveLink}
          onClose={() => setEditedLink(undefined)}
        />
      )}
    </Field>
  );
}
