import { useDispatch } from 'react-redux';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFileUpload } from '@/hooks/useFileUpload';
import { useServices } from '@/services/ServicesContext';
import { attachFloorPlan } from '@/store/stores/attachFloorPlan';

/** Extends `useFileUpload` with the pickers for a store's plan. Show it with `FloorPlanUpload`. */
export function useFloorPlanUpload(storeId) {
  const dispatch = useDispatch();
  const { documents, images } = useServices();
  const upload = useFileUpload('floorPlan', storeId);
  const replacePrompt = useDisclosure();

  const picking = useAction(async pickFile => {
    const file = await pickFile();
    if (file) {
      replacePrompt.close();
      upload.start(file, fileId => dispatch(attachFloorPlan(storeId, fileId)));
    }
  });

  return {
    ...upload,
    replacePrompt,
    pickPhoto: () => picking.run(images.pickPhoto),
    pickDocument: () => picking.run(() => documents.pickDocument('image')),
  };
}
