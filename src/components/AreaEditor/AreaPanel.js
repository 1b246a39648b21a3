import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, CardHeader, CardSection, DetailPanel, Divider } from '@/common';
import AreaFields from './AreaFields';
import AreaList from './AreaList';
import DeleteAreaButton from './DeleteAreaButton';
import styles from './styles';
import { useEditorLayout } from './useEditorLayout';

/** The selected area's fields and the list: beside the plan or below it, but never over it. */
export default function AreaPanel({ draft, isReadOnly, onAdd }) {
  const { t } = useTranslation();
  const { isPhone, isWide, isLandscape } = useEditorLayout();
  const scrollRef = useRef(null);
  const area = draft.selectedArea;
  const selectedId = area?.id;

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [selectedId]);

  const header = area
    ? {
        title: area.name.trim() || t('areaEditor.unnamed'),
        subtitle: t('areaEditor.selected'),
      }
    : {
        title: t('areaEditor.noSelection'),
        subtitle: t('areaEditor.selectHint'),
      };
  const deleteButton = area && (
    <DeleteAreaButton
      name={header.title}
      disabled={isReadOnly}
      onDelete={() => draft.deleteArea(area.id)}
    />
  );
  const content = (
    <>
      {area && <AreaFields draft={draft} isReadOnly={isReadOnly} />}
      {area && <Divider />}
      <AreaList draft={draft} isReadOnly={isReadOnly} onAdd={onAdd} />
    </>
  );

  const bottomStyle = isPhone ? styles.phonePanel : styles.tabletPanel;

  return isWide ? (
    <DetailPanel {...header} actions={deleteButton} scrollRef={scrollRef}>
      {content}
    </DetailPanel>
  ) : (
    <Card isFlush style={isLandscape ? styles.sidePanel : bottomStyle}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <CardSection>
          {area && <CardHeader {...header}>{deleteButton}</CardHeader>}
          {content}
        </CardSection>
      </ScrollView>
    </Card>
  );
}
