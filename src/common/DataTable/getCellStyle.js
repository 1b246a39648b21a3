import styles from './styles';

export function getCellStyle({ width, flex = 1, align }) {
  return [
    styles.cell,
    width ? { width } : { flex },
    align === 'right' && styles.rightCell,
  ];
}
