import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const vault = { read: getItemAsync, write: setItemAsync, erase: deleteItemAsync };
