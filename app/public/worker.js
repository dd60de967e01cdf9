// The browser app's service worker.
self.importScripts('offline.js', 'notifications.js')

self.addEventListener('install', () => self.skipWaiting())
