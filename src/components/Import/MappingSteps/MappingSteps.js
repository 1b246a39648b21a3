import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { applyTarget } from '@/csv/assignments';
import { createBatches } from '@/csv/batches';
import { pickEstablishedFormats } from '@/csv/detectFormats';
import { mapInSlices } from '@/csv/timeSlicing';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { fetchOverlappingDates } from '@/store/imports/importThunks';
import { showErrorToast } from '@/utils/toast';
import ColumnsStep from './ColumnsStep';
import OverlapDialog from './OverlapDialog';
import { useConversion } from './useConversion';
import ValuesStep from './ValuesStep';

/**
 * @typedef {object} Submission
 * @property {import('@/csv/batches').Batch[]} batches
 * @property {number} omittedRowCount
 * @property {object} mapping The input of `saveMapping`.
 * @property {boolean} [replaceExisting]
 * @property {string} [sensorName]
 */

/** Asks everything that an import needs, and passes a `Submission` to `onSubmit`. */
export default function MappingSteps({
  file,
  choices,
  onChange,
  onSubmit,
  onBack,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const conversion = useConversion(file, choices);
  const valuesStep = useDisclosure();
  const [conflict, setConflict] = useState(null);

  async function createSubmission() {
    const { fields, targets, hasReceiptPrefix } = choices;
    const { rows, formats, detections } = conversion;
    const assignments = await mapInSlices(conversion.assignments, assignment =>
      applyTarget(assignment, targets),
    );
    const batches = await createBatches(rows, assignments, {
      kind: file.kind,
      fields,
      selectedStoreId: file.store.id,
      hasReceiptPrefix,
    });
    return {
      batches,
      omittedRowCount: rows.length - sumBy(batches, 'rows.length'),
      // A proposal depends on the content, so an accepted one is made anew for the next file.
      mapping: {
        fields: isEqual(fields, file.proposedFields) ? undefined : fields,
        formats: pickEstablishedFormats(formats, detections),
        assignments,
        hasReceiptPrefix,
      },
    };
  }

  async function findOverlaps(batches) {
    const overlaps = [];
    for (const { storeId, rows } of batches) {
      const store = file.stores.find(({ id }) => id === storeId);
      overlaps.push({
        store,
        dates: await dispatch(fetchOverlappingDates(store, rows)),
      });
    }
    return overlaps.filter(({ dates }) => dates.length > 0);
  }

  const submitAction = useAction(async () => {
    const submission = await createSubmission();
    if (submission.batches.length === 0) {
      showErrorToast(t('import.values.nothingSelected'));
      return;
    }
    const overlaps =
      file.kind === 'traffic' ? await findOverlaps(submission.batches) : [];
    if (overlaps.length > 0) {
      setConflict({ submission, overlaps });
    } else {
      onSubmit(submission);
    }
  });

  const stepProps = { file, choices, conversion, submitAction, onChange };
  return (
    <>
      {valuesStep.isOpen ? (
        <ValuesStep {...stepProps} onBack={valuesStep.close} />
      ) : (
        <ColumnsStep
          {...stepProps}
          onReview={valuesStep.open}
          onBack={onBack}
        />
      )}
      {conflict && (
        <OverlapDialog
          overlaps={conflict.overlaps}
          needsSensorName={conflict.submission.batches.some(({ rows }) =>
            rows.some(row => !row.sensor && !row.parseError),
          )}
          onAnswer={answer => onSubmit({ ...conflict.submission, ...answer })}
          onClose={() => setConflict(null)}
        />
      )}
    </>
  );
}
