import ActionButton from '../../components/ActionButton/ActionButton';
import QueryResult from '../../components/QueryResult/QueryResult';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import StatusMessage from '../../components/StatusMessage/StatusMessage';
import ViewSummary from '../../components/ViewSummary/ViewSummary';
import { useLocalization } from '../../context/PreferencesContext';

/** What both export screens share: the items covered, the options in `children`, and the `action` button. */
const ExportFrame = ({ title, collection, view, countQuery, action, children }) => {
  const { t } = useLocalization();
  return (
    <ScreenFrame title={title} footer={countQuery.data > 0 && <ActionButton icon="share-outline" {...action} />}>
      <QueryResult query={countQuery}>
        {(count) =>
          count ? (
            <ScrollContent>
              <ViewSummary collection={collection} view={view} count={count} />
              {children}
            </ScrollContent>
          ) : (
            <StatusMessage icon="document-outline" title={t('export.emptyTitle')} message={t('export.emptyMessage')} />
          )
        }
      </QueryResult>
    </ScreenFrame>
  );
};

export default ExportFrame;
