import { App } from '@/app/App';
import { PALETTES } from '@/constants/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevControls } from './DevControls';
import { prepareDatabase, type LaunchOptions } from './launchOptions';
import type { PreviewServices } from './previewServices';

/** A narrower window is treated as the phone itself. */
const MIN_FRAMED_WIDTH = 720;

export function Preview({
  services,
  options,
}: {
  services: PreviewServices;
  options: LaunchOptions;
}): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH && !options.isFrameless;
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareDatabase(services, options).then(() => setIsPrepared(true));
  }, [services, options]);

  return (
    <View style={[styles.fill, isFramed && styles.page]}>
      <View role="main" style={isFramed ? styles.phone : styles.fill}>
        {isPrepared && <App services={services} />}
      </View>
      {isFramed && <DevControls services={services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: PALETTES.light.border,
  },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '97%',
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: PALETTES.light.background,
    boxShadow: `0 0 0 6px ${PALETTES.light.text}`,
  },
});
