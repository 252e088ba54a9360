import '@expo/metro-runtime';
import { z } from 'zod';
import { startApp } from './src/startApp';

// The page's content security policy forbids the code generation that zod would try.
z.config({ jitless: true });

startApp(process.env.EXPO_PUBLIC_API_URL || location.origin);
