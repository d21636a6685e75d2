import Constants from 'expo-constants';

/** Whether Firebase's native modules are linked into this build. Set in app.config.ts. */
export const hasFirebase: boolean = Constants.expoConfig?.extra?.hasFirebase === true;
