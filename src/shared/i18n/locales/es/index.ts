import address from './address.json';
import alert from './alert.json';
import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import hub from './hub.json';
import importExport from './import-export.json';
import location from './location.json';
import map from './map.json';
import settings from './settings.json';
import sync from './sync.json';

export const es = {
  address,
  alert,
  auth,
  common,
  errors,
  hub,
  importExport,
  location,
  map,
  settings,
  sync,
};
