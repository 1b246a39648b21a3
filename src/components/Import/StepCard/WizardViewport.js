import { ScrollView, useWindowDimensions } from 'react-native';
import styles from './styles';

const MIN_HEIGHT = 520;

/**
 * Fills the page. In a phone's landscape or with large text, a step's header and footer would
 * leave no room for its content, so the whole step scrolls.
 */
export default function WizardViewport({ children }) {
  const { height, fontScale } = useWindowDimensions();
  const minHeight = MIN_HEIGHT * fontScale;
  const isShortWindow = height < minHeight;
  return (
    <ScrollView
      scrollEnabled={isShortWindow}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={
        isShortWindow ? { height: minHeight } : styles.viewportContent
      }
    >
      {children}
    </ScrollView>
  );
}
