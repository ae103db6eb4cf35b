import {createTestServices} from './createTestServices';
import {pressControl, renderApp} from './renderApp';

/** Renders the app and opens the course of the continue card. */
export async function renderCourse(services = createTestServices()) {
  await renderApp(services);
  await pressControl('Learn', 'tab');
  await pressControl(/^(Start learning|Continue)$/);
  return services;
}
