import type { ReactElement } from 'react';

import { NoteList } from '../../../components/NoteList';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import type { ArticleKind } from '../../../services/reference/referenceEntries';
import { TERM_GROUPS } from '../../../services/reference/terms/termGroups';
import { WEATHER_GROUPS } from '../../../services/reference/weather/weatherGroups';
import { getEntryIcon } from '../entryIcons';
import { CitationKey } from '../CitationKey';
import { MissingDetail } from './MissingDetail';
import { TagList } from './TagList';
import { TitleCard } from './TitleCard';

interface ArticleDetailProps {
  kind: ArticleKind;
  articleId: string;
  onBack?: () => void;
}

export function ArticleDetail({ kind, articleId, onBack }: ArticleDetailProps): ReactElement {
  const groups = kind === 'weather' ? WEATHER_GROUPS : TERM_GROUPS;
  const group = groups.find(({ articles }) => articles.some(({ id }) => id === articleId));
  const article = group?.articles.find(({ id }) => id === articleId);
  if (!group || !article) return <MissingDetail title="Definition" onBack={onBack} />;

  return (
    <Screen title="Definition" subtitle={group.title} onBack={onBack}>
      <ScrollContent>
        <TitleCard
          icon={getEntryIcon({ kind, id: articleId })}
          title={article.title}
          subtitle={article.summary}
        >
          {article.metarCodes && <TagList label="METAR" tags={article.metarCodes} variant="mono" />}
        </TitleCard>
        <NoteList title="Cautions" notes={article.cautions ?? []} />
        <NoteList title="In practice" notes={article.paragraphs} />
        {article.sections?.map(({ title, paragraphs }) => (
          <NoteList key={title} title={title} notes={paragraphs} />
        ))}
        <CitationKey />
      </ScrollContent>
    </Screen>
  );
}
