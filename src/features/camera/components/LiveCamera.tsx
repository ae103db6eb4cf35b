import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Icon, RaisedPressable, RoundButton} from '@ui/components';
import {createStyleHook, depth, radius, spacing, useTheme} from '@ui/theme';
import {useIsAppActive} from '@core/hooks';
import {useServices, type ViewfinderHandle} from '@core/services';

import type {PhotoControl} from '../logic/usePhoto';
import {FramingGuide} from './FramingGuide';

const SHUTTER_DIAMETER = 76;

interface LiveCameraProps {
  photoControl: PhotoControl;
  /** False while the permission prompt is open. */
  isPermitted: boolean;
  onError: () => void;
}

/** The viewfinder with the picker, the shutter and the torch. */
export function LiveCamera({
  photoControl,
  isPermitted,
  onError,
}: LiveCameraProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {Viewfinder} = useServices().camera;
  const isAppActive = useIsAppActive();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [capabilities, setCapabilities] = useState<{hasTorch: boolean}>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {isLoading, loadPhoto, pickPhoto} = photoControl;
  const isBusy = isLoading || !capabilities;

  return (
    <>
      <View style={styles.picture}>
        {isPermitted && (
          <Viewfinder
            ref={viewfinderRef}
            isActive={isAppActive}
            isTorchOn={isTorchOn}
            onError={onError}
            onReady={setCapabilities}
          />
        )}
        <FramingGuide />
      </View>
      <View style={styles.controls}>
        <RoundButton
          disabled={isLoading}
          icon="photo-library"
          label={t('camera.pickPhoto')}
          variant="raised"
          onPress={pickPhoto}
        />
        <RaisedPressable
          accessibilityLabel={t('camera.takePhoto')}
          borderRadius={radius.pill}
          contentStyle={styles.shutter}
          disabled={isBusy}
          onPress={() => loadPhoto(viewfinderRef.current?.capturePhoto())}
          shadowDepth={depth.button}
          surfaceColors={{face: 'primary', shadow: 'primaryShadow'}}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="photo-camera" size={34} color="onPrimary" />
          )}
        </RaisedPressable>
        <RoundButton
          accessibilityRole="switch"
          aria-checked={isTorchOn}
          disabled={!capabilities?.hasTorch}
          icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
          label={t('camera.torch')}
          variant={isTorchOn ? 'accent' : 'raised'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  picture: {
    backgroundColor: colors.scrim,
    borderRadius: radius.card,
    flex: 1,
    minHeight: 200,
    overflow: 'hidden',
  },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xs,
  },
  shutter: {
    alignItems: 'center',
    height: SHUTTER_DIAMETER,
    justifyContent: 'center',
    width: SHUTTER_DIAMETER,
  },
}));
