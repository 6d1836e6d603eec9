import { startPhoneProcess } from '../../test/doubles/phone-process';

it('is not in the foreground in a headless process', () => {
  startPhoneProcess('android', 'background');
  const lifecycle = require('./app-lifecycle').createAppLifecycle();
  expect(lifecycle.isForeground()).toBe(false);
});

it('reports only transitions into and out of the background', () => {
  const phone = startPhoneProcess('ios');
  const onChange = jest.fn();
  require('./app-lifecycle').createAppLifecycle().onChange(onChange);
  const states = ['inactive', 'active', 'background', 'active'] as const;
  states.forEach(phone.setAppState);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
