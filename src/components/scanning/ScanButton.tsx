import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {createStyleHook} from '../../theme/createStyleHook';
import {radii} from '../../theme/theme';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Sheet} from '../Sheet';

interface ScanButtonProps {
  onScan(code: string): void;
  /** Whether the camera stays open for another scan after `code`. By default it closes. */
  shouldStayOpen?(code: string): boolean;
}

export function ScanButton({
  onScan,
  shouldStayOpen,
}: ScanButtonProps): ReactElement {
  const {scanner} = useDeviceServices();
  const toast = useToast();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeCamera = (): void => setIsOpen(false);

  const openCamera = useAsyncAction(async () => {
    if (await scanner.requestPermission()) {
      setIsOpen(true);
    } else {
      toast.showError(
        'To scan, allow Dueback to use the camera in the device settings.',
      );
    }
  });

  function handleScan(scannedText: string): void {
    const code = scannedText.trim();
    if (!shouldStayOpen?.(code)) {
      closeCamera();
    }
    onScan(code);
  }

  return (
    <>
      <IconButton
        icon="barcode-outline"
        label="Scan barcode"
        onPress={openCamera.run}
      />
      {isOpen && (
        <Sheet
          title="Scan barcode"
          subtitle="Point the camera at an item's label or a receipt"
          onClose={closeCamera}
          footer={
            shouldStayOpen && <Button label="Done" onPress={closeCamera} />
          }>
          <View style={styles.camera}>
            <scanner.CameraView onScan={handleScan} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  camera: {
    height: 300,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
