import { View } from 'react-native';
import { useListEventMarkersQuery } from '@/store/events/eventsApi';
import EventMarkers from './EventMarkers';
import { layOutBands } from './markerLayout';
import styles from './styles';

/** Leaves room for the markers between the axis and its labels. */
const AXIS_HEIGHT = 42;

/**
 * Returns the props that add the events of `storeIds` to a chart of `period`, which is the
 * API's `{from, to, points}`: a band for each event, and markers that open its effect card.
 */
export function useEventMarkers(storeIds, period) {
  const { from, to } = period;
  const events =
    useListEventMarkersQuery({ storeIds, from, to }).currentData?.items ?? [];
  return {
    axisHeight: AXIS_HEIGHT,
    renderUnderlay: layout =>
      layOutBands(events, period, layout).map(({ event, left, right }) => (
        <View
          key={event.id}
          style={[
            styles.band,
            {
              left,
              width: right - left,
              top: layout.top,
              height: layout.bottom - layout.top,
            },
          ]}
        />
      )),
    renderOverlay: layout => (
      <EventMarkers
        layout={layout}
        bands={layOutBands(events, period, layout)}
      />
    ),
  };
}
