import partition from 'lodash/partition';
import { useState } from 'react';
import Panel from '../../components/Panel/Panel';
import RadioPanel from '../../components/RadioPanel/RadioPanel';
import SwitchRow from '../../components/SwitchRow/SwitchRow';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { isPhotoField, isSummableField } from '../../fieldTypes/fieldRoles';
import { useExports } from '../../hooks/useExports';
import ExportFrame from './ExportFrame';
import FieldChecklist from './FieldChecklist';

const LAYOUTS = ['table', 'catalogue'];

const PdfExportScreen = () => {
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const { view, countQuery, sharePdf } = useExports(collection);
  const [photoFields, printableFields] = partition(collection.fields, isPhotoField);
  const summableFields = collection.fields.filter(isSummableField);

  const [layout, setLayout] = useState('table');
  const [photosByLayout, setPhotosByLayout] = useState({ table: false, catalogue: true });
  const [fieldIds, setFieldIds] = useState(printableFields.map(({ id }) => id));
  const [totalIds, setTotalIds] = useState([]);
  const includePhotos = photosByLayout[layout];

  const pickFields = (ids) => printableFields.filter(({ id }) => ids.includes(id));
  const action = {
    label: t('pdf.create'),
    disabled: !fieldIds.length && !(includePhotos && photoFields.length > 0),
    onPress: () => sharePdf({ layout, includePhotos, fields: pickFields(fieldIds), totalFields: pickFields(totalIds) }),
  };
  const layoutOptions = LAYOUTS.map((value) => ({
    value,
    label: t(`pdf.layouts.${value}`),
    caption: t(`pdf.layoutHints.${value}`),
  }));

  return (
    <ExportFrame title={t('pdf.title')} collection={collection} view={view} countQuery={countQuery} action={action}>
      <RadioPanel label={t('pdf.layout')} options={layoutOptions} value={layout} onChange={setLayout} />
      {photoFields.length > 0 && (
        <Panel variant="list">
          <SwitchRow
            label={t(`pdf.photoSwitches.${layout}`)}
            value={includePhotos}
            onChange={(value) => setPhotosByLayout({ ...photosByLayout, [layout]: value })}
          />
        </Panel>
      )}
      {summableFields.length > 0 && (
        <FieldChecklist label={t('pdf.totals')} fields={summableFields} checkedIds={totalIds} onChange={setTotalIds} />
      )}
      {printableFields.length > 0 && (
        <FieldChecklist label={t('pdf.fields')} fields={printableFields} checkedIds={fieldIds} onChange={setFieldIds} />
      )}
    </ExportFrame>
  );
};

export default PdfExportScreen;
