import { defineConfig } from '@playwright/test';
import browserTestConfig from '../playwright.config';

export default defineConfig(browserTestConfig, { testDir: '.', timeout: 300_000 });
