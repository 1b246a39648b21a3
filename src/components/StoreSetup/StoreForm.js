import { useNavigation } from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormField, Page, Row } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useEntityForm } from '@/hooks/useSchemaForm';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { useServices } from '@/services/ServicesContext';
import {
  useCreateStoreMutation,
  useUpdateStoreMutation,
} from '@/store/stores/storesApi';
import { showSuccessToast } from '@/utils/toast';
import FloorPlanCard from '../FloorPlan/FloorPlanCard';
import { useFloorPlanUpload } from '../FloorPlan/useFloorPlanUpload';
import CorrectionDialog from './CorrectionDialog';
import DeleteStoreCard from './DeleteStoreCard';
import DetailsCard from './DetailsCard';
import OpeningHoursCard from './OpeningHoursCard';
import {
  convertToFormValues,
  convertToStoreInput,
  createStoreDraft,
  storeFormSchema,
} from './storeFormValues';

export default function StoreForm({ store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTimeZone } = useServices();
  const { isPhone, isWide, cardGap } = useBreakpoint();
  const { stores } = useStoreDirectory();
  const form = useEntityForm(
    storeFormSchema,
    convertToFormValues(
      store ?? createStoreDraft(maxBy(stores, 'createdAt'), getTimeZone()),
    ),
  );
  // Leaving the screen, as a save does, would cancel the upload.
  const upload = useFloorPlanUpload(store?.id);
  const { allowLeaving, discardDialog } = useLeaveGuard(
    form.formState.isDirty || upload.isRunning,
  );
  const correctionDialog = useDisclosure();
  const [createStore] = useCreateStoreMutation();
  const [updateStore] = useUpdateStoreMutation();

  const save = useAction(
    async (values, idempotencyKey) => {
      correctionDialog.close();
      const input = convertToStoreInput(values);
      await (
        store
          ? updateStore({ ...input, id: store.id })
          : createStore({ ...input, idempotencyKey })
      ).unwrap();
      showSuccessToast(t('storeSetup.saved'));
      allowLeaving();
      navigation.goBack();
    },
    { form },
  );
  const requestSave = form.handleSubmit(({ timeZone, currency }) =>
    store && (timeZone !== store.timeZone || currency !== store.currency)
      ? correctionDialog.open()
      : save.run(),
  );

  const saveButton = (
    <Button
      requiresNetwork
      icon="check"
      label={t(store ? 'actions.saveChanges' : 'storeSetup.create')}
      disabled={upload.isRunning}
      isLoading={save.isRunning}
      onPress={() => requestSave()}
    />
  );
  const headerActions = (
    <>
      <Button
        variant="secondary"
        label={t('actions.cancel')}
        onPress={() => navigation.goBack()}
      />
      {saveButton}
    </>
  );
  const Layout = isWide ? Row : Column;

  return (
    <Page
      title={t('storeSetup.title')}
      subtitle={store?.name ?? t('storeSetup.newStore')}
      actions={!isPhone && headerActions}
      onBack={navigation.goBack}
    >
      <Layout gap={cardGap} align="stretch">
        <Column fill={isWide} gap={cardGap}>
          <DetailsCard form={form} />
          <FloorPlanCard store={store} upload={upload} />
        </Column>
        <Column fill={isWide} gap={cardGap}>
          <FormField form={form} name="days" as={OpeningHoursCard} />
          {isPhone && saveButton}
          {store && (
            <DeleteStoreCard store={store} onBeforeLeave={allowLeaving} />
          )}
        </Column>
      </Layout>
      {correctionDialog.isOpen && (
        <CorrectionDialog
          store={store}
          values={form.getValues()}
          onConfirm={save.run}
          onClose={correctionDialog.close}
        />
      )}
      {discardDialog}
    </Page>
  );
}
