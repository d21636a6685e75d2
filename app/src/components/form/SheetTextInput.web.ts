// The sheet's own input calls a focus API that react-native-web lacks, and a browser needs no help with its keyboard.
export { TextInput as SheetTextInput } from 'react-native';
