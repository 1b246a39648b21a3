import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column, DateStepper, FilterChip } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useToday } from '@/hooks/useToday';
import styles from './styles';

export default function ClipToolbar({ store, browser }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const today = useToday([store]);
  const clipGroups = browser.cameras
    .map(camera => browser.dayClips.filter(clip => clip.camera === camera))
    .filter(clips => clips.length > 0);

  return (
    <Column gap="sm" style={!isPhone && styles.tabletToolbar}>
      <DateStepper
        value={browser.date}
        today={today}
        onChange={browser.selectDate}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('video.cameras')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {clipGroups.map(clips => {
          const [newestClip] = clips;
          const isSelected = newestClip.camera === browser.clip.camera;
          return (
            <FilterChip
              key={newestClip.camera}
              icon="cctv"
              label={newestClip.camera}
              count={clips.length}
              isSelected={isSelected}
              onPress={() => !isSelected && browser.selectClip(newestClip)}
            />
          );
        })}
      </ScrollView>
    </Column>
  );
}
