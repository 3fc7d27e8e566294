import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Linking } from 'react-native';
import { useForegroundEffect } from '../useForegroundEffect';
import { useServices } from '../useServices';

export function usePushPermission() {
  const { pushService } = useServices();
  const [permission, setPermission] = useState('granted');

  const refreshPermission = useCallback(() => {
    pushService.getPermission().then(setPermission);
  }, [pushService]);
  useFocusEffect(refreshPermission);
  useForegroundEffect(refreshPermission);

  return {
    permission,
    onRequest: () => pushService.requestPermission().then(setPermission),
    onOpenSettings: () => Linking.openSettings(),
  };
}
