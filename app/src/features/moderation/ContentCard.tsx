import type { ReportedContent } from '@expat/contract/moderation';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Card, Pill, Row, Text } from '../../ui';
import { VideoPlayer } from '../media';
import { CasePhoto } from './CasePhoto';
import { useStrings } from './strings';

export function ContentCard({ caseId, content }: { caseId: string; content: ReportedContent }): ReactNode {
  const t = useStrings();
  const { title, text, rating, photoIds, videos } = content;
  return (
    <Card>
      {title ? <Text variant="title">{title}</Text> : null}
      {rating !== null && (
        <Row>
          <Pill tone="gold" icon={Star} label={t('rating', { rating })} />
        </Row>
      )}
      {text ? <Text selectable>{text}</Text> : null}
      {photoIds.length > 0 && (
        <Row wraps>
          {photoIds.map((photoId) => (
            <CasePhoto key={photoId} caseId={caseId} photoId={photoId} />
          ))}
        </Row>
      )}
      {videos.map((video) => (
        <VideoPlayer key={video.id} video={video} caseId={caseId} />
      ))}
    </Card>
  );
}
