import type { PhraseId } from '@expat/contract/labels/phrases';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '../../navigation';
import { Chip, Rail } from '../../ui';
import { PhraseSheet } from './PhraseSheet';
import { useStrings } from './strings';

interface ComposerShortcutsProps {
  matchId: string;
  onSelectPhrase: (phraseId: PhraseId) => void;
}

export function ComposerShortcuts({ matchId, onSelectPhrase }: ComposerShortcutsProps): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);

  function openPhraseSheet(): void {
    Keyboard.dismiss();
    setSheetOpen(true);
  }

  function handleSelectPhrase(phraseId: PhraseId): void {
    setSheetOpen(false);
    onSelectPhrase(phraseId);
  }

  return (
    <>
      <Rail gap="sm">
        <Chip label={t('phrases')} icon={Languages} onPress={openPhraseSheet} />
        <Chip
          label={t('proposeVenue')}
          icon={MapPin}
          onPress={() => navigation.navigate('ProposeMeetup', { matchId })}
        />
        <Chip
          label={t('inviteToEvent')}
          icon={Ticket}
          onPress={() => navigation.navigate('InviteToEvent', { matchId })}
        />
      </Rail>
      {isSheetOpen && <PhraseSheet onSelect={handleSelectPhrase} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
