import { useState } from 'react';
import Notice from '../../components/Notice/Notice';
import RadioPanel from '../../components/RadioPanel/RadioPanel';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useExports } from '../../hooks/useExports';
import ExportFrame from './ExportFrame';

const FORMATS = ['xlsx', 'csv'];

const SpreadsheetExportScreen = () => {
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const { view, countQuery, shareSpreadsheet } = useExports(collection);
  const [format, setFormat] = useState('xlsx');
  const options = FORMATS.map((value) => ({
    value,
    label: t(`export.formats.${value}`),
    caption: t(`export.formatHints.${value}`),
  }));
  const action = { label: t('export.create'), onPress: () => shareSpreadsheet(format) };

  return (
    <ExportFrame title={t('export.title')} collection={collection} view={view} countQuery={countQuery} action={action}>
      <RadioPanel label={t('export.format')} options={options} value={format} onChange={setFormat} />
      <Notice icon="image-outline">{t('export.noPhotos')}</Notice>
    </ExportFrame>
  );
};

export default SpreadsheetExportScreen;
