import type {ReactElement} from 'react';

import type {Option} from '../../components/options';
import {SegmentedControl} from '../../components/SegmentedControl';
import {
  type PaperWidthMm,
  paperWidthSelected,
  selectPaperWidthMm,
} from '../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';

const PAPER_WIDTH_OPTIONS: Option<PaperWidthMm>[] = [
  {value: 58, label: '58 mm'},
  {value: 80, label: '80 mm'},
];

export function PaperWidthControl(): ReactElement {
  const dispatch = useAppDispatch();
  const paperWidthMm = useAppSelector(selectPaperWidthMm);
  return (
    <SegmentedControl
      label="Paper width"
      options={PAPER_WIDTH_OPTIONS}
      value={paperWidthMm}
      onChange={widthMm => dispatch(paperWidthSelected(widthMm))}
    />
  );
}
