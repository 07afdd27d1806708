import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import { useToast } from '../../components/ToastProvider';
import { formatDate } from '../../services/clock/formatTime';
import { selectDataset, selectPendingEdition } from '../../services/dataset/datasetSelectors';
import { formatSeason } from '../../services/dataset/edition';
import type { Publisher } from '../../services/dataset/vocabulary';
import { useAppSelector, useServices } from '../../services/store/hooks';
import { OutdatedSeasonBanner } from '../shared/OutdatedSeasonBanner';

const LABELS: Record<Publisher, { title: string; link: string }> = {
  FAA: { title: 'FAA and EASA', link: 'Open the FAA’s page' },
  TC: { title: 'Transport Canada', link: 'Open Transport Canada’s page' },
};

export function EditionGroup({ publisher }: { publisher: Publisher }): ReactElement {
  const { links } = useServices();
  const showToast = useToast();
  const edition = useAppSelector((state) => selectDataset(state, publisher).edition);
  const pendingEdition = useAppSelector((state) => selectPendingEdition(state, publisher));

  function openSourcePage(): void {
    links.openUrl(edition.sourceUrl).catch(() => showToast({ message: 'Could not open the page.' }));
  }

  return (
    <>
      <ListGroup title={LABELS[publisher].title}>
        <DetailRow label="Season" value={formatSeason(edition.season)} />
        <DetailRow label="Issue" value={edition.version} />
        <DetailRow label="Published" value={formatDate(edition.publishedAt)} />
        {pendingEdition && (
          <DetailRow label="Once the timer stops" value={pendingEdition.version} valueColor="primary" />
        )}
        <Button variant="text" icon="open-in-new" label={LABELS[publisher].link} onPress={openSourcePage} />
      </ListGroup>
      <OutdatedSeasonBanner edition={edition} />
    </>
  );
}
