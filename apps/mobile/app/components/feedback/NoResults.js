import { getText } from '../../content';
import EmptyState from './EmptyState';

const NoResults = ({ message }) => (
  <EmptyState icon="search" tone="neutral" title={getText('common.noResults')} message={message} />
);

export default NoResults;
