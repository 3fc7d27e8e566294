import { APPLICATION_STATUSES } from '@mizalla/rules/constants';
import AppText from '../../components/base/AppText/AppText';
import Column from '../../components/base/Column/Column';
import Row from '../../components/base/Row/Row';
import EmptyState from '../../components/feedback/EmptyState';
import NoResults from '../../components/feedback/NoResults';
import PillGroup from '../../components/forms/PillGroup';
import SearchField from '../../components/forms/SearchField';
import ItemList from '../../components/layout/ItemList';
import QueueCard from '../../components/review/QueueCard';
import { getText } from '../../content';
import { usePendingCases, useReviewQueue } from '../../hooks/review/useReviewQueue';
import { useCurrentTime, useUser } from '../../hooks/useStoreValues';
import { appendCount } from '../../utils/labels';

const MAX_EXACT_COUNT = 999;

const STATUS_OPTIONS = APPLICATION_STATUSES.map((value) => ({
  value,
  label: getText(`applications.statuses.${value}`),
}));

const QueuePane = ({ selectedId, onSelect }) => {
  const { list, status, setStatus, searchText, setSearchText, isSearching } = useReviewQueue();
  const { pendingCount } = usePendingCases();
  const user = useUser();
  const now = useCurrentTime();
  const isPendingQueue = !isSearching && status === 'under_review';
  return (
    <ItemList
      list={list}
      gap="xs"
      header={
        <Column gap="xs">
          <Row isSpread>
            <AppText role="heading" aria-level={2} variant="strong">
              {pendingCount > MAX_EXACT_COUNT
                ? getText('review.queueOverflow')
                : appendCount(getText('review.queueTitle'), pendingCount || undefined)}
            </AppText>
            {isPendingQueue && (
              <AppText variant="caption" color="muted">
                {getText('review.oldestFirst')}
              </AppText>
            )}
          </Row>
          <SearchField
            label={getText('review.search')}
            placeholder={getText('review.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          {!isSearching && (
            <PillGroup
              label={getText('applications.filter')}
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          )}
        </Column>
      }
      renderItem={(item) => (
        <QueueCard
          item={item}
          now={now}
          isOwn={item.ownerId === user.id}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      emptyState={
        isPendingQueue ? (
          <EmptyState
            icon="checkAll"
            tone="success"
            title={getText('review.emptyTitle')}
            message={getText('review.emptyMessage')}
          />
        ) : (
          <NoResults
            message={getText(isSearching ? 'review.noResults' : 'applications.noResults')}
          />
        )
      }
    />
  );
};

export default QueuePane;
