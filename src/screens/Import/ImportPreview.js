import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import ActionButton from '../../components/ActionButton/ActionButton';
import SheetPortal from '../../components/BottomSheet/SheetPortal';
import FieldFrame from '../../components/FieldFrame/FieldFrame';
import FormTextField from '../../components/FormTextField/FormTextField';
import Notice from '../../components/Notice/Notice';
import Panel from '../../components/Panel/Panel';
import BackAction from '../../components/ScreenFrame/BackAction';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import SwitchRow from '../../components/SwitchRow/SwitchRow';
import { useLocalization } from '../../context/PreferencesContext';
import { listRequiredNotices, listRowNotices } from '../../services/spreadsheet/importNotices';
import { updatePlanColumn } from '../../services/spreadsheet/importPlan';
import { collectionSchema } from '../../services/structureSchemas';
import ColumnCard from './ColumnCard';
import ColumnSheet from './ColumnSheet';

const resolver = yupResolver(collectionSchema.pick(['name']));

const ImportPreview = ({ state, onPlanChange, onReread, onImport }) => {
  const { table, plan, mappings, collection } = state;
  const { t } = useLocalization();
  const { control, getValues, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: plan.name, skipExisting: plan.skipExisting },
  });
  const { value: skipExisting, onChange: setSkipExisting } = useController({ control, name: 'skipExisting' }).field;
  const [editedColumn, setEditedColumn] = useState(null);

  const handleColumnChange = (column) => {
    setEditedColumn(null);
    return onPlanChange(updatePlanColumn({ ...plan, ...getValues() }, column));
  };

  const footer = (
    <ActionButton
      label={t('import.start', { count: table.rows.length })}
      disabled={!mappings.length}
      onPress={handleSubmit((values) => onImport(values))}
    />
  );

  return (
    <ScreenFrame title={t('import.title')} leading={<BackAction variant="close" />} footer={footer}>
      <ScrollContent>
        {!collection && <FormTextField control={control} name="name" label={t('import.collectionName')} isRequired />}
        <Panel variant="list">
          <SwitchRow
            label={t('import.hasHeader')}
            value={table.hasHeader}
            onChange={(hasHeader) => onReread({ hasHeader })}
          />
          {table.hasTotalRows && (
            <SwitchRow
              label={t('import.omitTotals')}
              value={table.omittedTotalCount > 0}
              onChange={(omitsTotals) => onReread({ keepsTotals: !omitsTotals })}
            />
          )}
          {collection && <SwitchRow label={t('import.skipExisting')} value={skipExisting} onChange={setSkipExisting} />}
        </Panel>
        {listRowNotices(table, t).map((notice) => (
          <Notice key={notice}>{notice}</Notice>
        ))}
        {listRequiredNotices(state, t).map((notice) => (
          <Notice key={notice} color="warning">
            {notice}
          </Notice>
        ))}
        <FieldFrame label={t('import.columns')}>
          {plan.columns.map((column) => (
            <ColumnCard
              key={column.index}
              column={column}
              mapping={mappings.find(({ index }) => index === column.index)}
              isTitle={column.index === plan.titleIndex}
              isNewField={Boolean(collection) && !column.fieldUuid}
              onPress={() => setEditedColumn(column)}
            />
          ))}
        </FieldFrame>
      </ScrollContent>
      {editedColumn && (
        <SheetPortal>
          <ColumnSheet
            column={editedColumn}
            plan={plan}
            collection={collection}
            onSubmit={handleColumnChange}
            onClose={() => setEditedColumn(null)}
          />
        </SheetPortal>
      )}
    </ScreenFrame>
  );
};

export default ImportPreview;
