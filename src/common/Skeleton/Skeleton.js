import times from 'lodash/times';
import { View } from 'react-native';
import Card from '../Card/Card';
import { Column, Row } from '../Stack/Stack';
import styles from './styles';

/** A placeholder block. Without `height` it takes the remaining space. */
export default function Skeleton({ width, height }) {
  return (
    <View
      style={[
        styles.block,
        height === undefined && styles.fill,
        { width, height },
      ]}
    />
  );
}

export function KpiRowSkeleton() {
  return (
    <Row gap="xxl">
      {times(3, index => (
        <Column key={index} fill gap="sm">
          <Skeleton width="45%" height={10} />
          <Skeleton width="75%" height={22} />
          <Skeleton width="35%" height={10} />
        </Column>
      ))}
    </Row>
  );
}

export function ChartSkeleton() {
  return (
    <>
      <Card>
        <KpiRowSkeleton />
      </Card>
      <Card style={styles.growingCard}>
        <Skeleton width={132} height={16} />
        <Skeleton />
      </Card>
    </>
  );
}

export function ListSkeleton() {
  return (
    <Card gap="xxl" style={styles.growingCard}>
      {times(5, index => (
        <Row key={index} gap="md">
          <Skeleton width={40} height={40} />
          <Column fill gap="sm">
            <Skeleton width="45%" height={14} />
            <Skeleton width="25%" height={10} />
          </Column>
          <Skeleton width={72} height={22} />
        </Row>
      ))}
    </Card>
  );
}
