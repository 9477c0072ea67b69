import { expect } from '@playwright/test';
import { addEvent, addPlace } from '@server/features/events/__tests__/scene';
import { button, field, test, text } from './college';

const dotOn = page => page.getByRole('img', { name: 'You are here' });

async function addCampus(college) {
  const staff = await college.member('staff');
  await addPlace(staff, 'Gym', { lat: -37.796, lng: 144.96 });
  return { staff, library: await addPlace(staff, 'Library', { description: 'Open all hours' }) };
}

test('Acceptance check 12: a searched building shows its pin, and the dot only with permission', async ({
  open,
  college,
}) => {
  await addCampus(college);
  const geolocation = { latitude: -37.7955, longitude: 144.9595 };
  const denied = await open('resident', '/map', { geolocation, permissions: [] });
  await button(denied, 'Show my location').click();
  await expect(text(denied, /allow location in your browser's settings/)).toBeVisible();
  await field(denied, 'Search buildings and rooms').fill('libr');
  await expect(button(denied, 'Pin: Gym')).toBeHidden();
  await button(denied, 'Pin: Library').click();
  await expect(denied.getByRole('heading', { name: 'Library' })).toBeVisible();
  await expect(text(denied, 'Open all hours').first()).toBeVisible();
  await expect(dotOn(denied)).toBeHidden();

  const granted = await open('resident', '/map', { geolocation, permissions: ['geolocation'] });
  await expect(dotOn(granted)).toBeVisible();
  // The member stands south-east of the library and north-west of the gym.
  await expect(async () => {
    const [library, dot, gym] = await Promise.all(
      [button(granted, 'Pin: Library'), dotOn(granted), button(granted, 'Pin: Gym')].map(mark =>
        mark.boundingBox()
      )
    );
    expect(['x', 'y'].map(axis => library[axis] < dot[axis] && dot[axis] < gym[axis])).toEqual([
      true,
      true,
    ]);
  }).toPass();
});

test("an event's place opens its pin, and staff move, add and remove places", async ({
  open,
  college,
}) => {
  const { staff, library } = await addCampus(college);
  const page = await open(
    'staff',
    `/events/${(await addEvent(staff, { placeId: library.id })).id}`
  );
  await text(page, 'Show on the map').click();
  await expect(button(page, 'Pin: Library')).toHaveAttribute('aria-current', 'true');

  await page.goto('/manage/places');
  await button(page, 'Pin: Library').click();
  await expect(field(page, 'Latitude')).toHaveValue('-37.795');
  // The middle of the plan is halfway to the gym.
  await field(page, 'Plan of the college').click();
  await button(page, 'Save place').click();
  await button(page, 'New place').click();
  await field(page, 'Name').fill('Chapel');
  await field(page, 'Latitude').fill('-37.794');
  await field(page, 'Longitude').fill('144.958');
  await button(page, 'Save place').click();
  await button(page, 'Pin: Gym').click();
  await button(page, 'Remove place').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Place removed')).toBeVisible();
  expect((await staff.call('GET /places')).items).toMatchObject([
    { name: 'Chapel', lat: -37.794 },
    { name: 'Library', lat: expect.closeTo(-37.7955, 4), lng: expect.closeTo(144.9595, 4) },
  ]);
});
