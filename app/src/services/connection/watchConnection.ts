import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
