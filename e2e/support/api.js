import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

const PASSWORD = 'correct horse battery';
const TIME_ZONE = 'Europe/London';
const MEMBER_NAMES = ['Ana Ruiz', 'Leo Kim', 'Mia Lund', 'Omar Said', 'Priya Nair', 'Tom Berger'];

/** Arranges data through the public API. A user is the API's user plus `token` and `password`. */
export class Api {
  constructor(request, mailbox) {
    this.request = request;
    this.mailbox = mailbox;
  }

  /** Returns the response's JSON, and throws on a refusal. `user` is null for no session. */
  async sendRequest(method, user, path, body) {
    const response = await this.request.fetch(`${process.env.E2E_SERVER_URL}/api/v1${path}`, {
      method,
      data: body,
      headers: user ? { Authorization: `Bearer ${user.token}` } : {},
    });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  get = (user, path) => this.sendRequest('GET', user, path);
  post = (user, path, body) => this.sendRequest('POST', user, path, body);
  put = (user, path, body) => this.sendRequest('PUT', user, path, body);
  patch = (user, path, body) => this.sendRequest('PATCH', user, path, body);
  delete = (user, path, body) => this.sendRequest('DELETE', user, path, body);

  async signIn({ email, password }) {
    const { token, user } = await this.post(null, '/auth/sign-in', { email, password });
    return { ...user, token, password };
  }

  async createUser({
    displayName = 'Sam Okafor',
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
    isVerified = false,
  } = {}) {
    const body = { email, password: PASSWORD, displayName };
    const session = await this.post(null, '/auth/register', body);
    const user = { ...session.user, token: session.token, password: PASSWORD };
    return isVerified ? this.verifyEmail(user) : user;
  }

  async verifyEmail(user) {
    const message = await this.mailbox.waitForMessage(user.email, /code/i);
    const [verificationCode] = message.text.match(/\b\d{6}\b/);
    return { ...user, ...(await this.post(user, '/auth/verify-email', { verificationCode })) };
  }

  createGroup(admin, fields = {}) {
    return this.post(admin, '/groups', {
      name: 'Tuesday Football',
      description: '',
      timeZone: TIME_ZONE,
      defaultThreshold: 0,
      ...fields,
    });
  }

  async findGroup(user, name) {
    const { items } = await this.get(user, '/groups');
    const group = items.find((item) => item.name === name);
    if (!group) {
      throw new Error(`${user.email} is in no group named "${name}".`);
    }
    return group;
  }

  joinGroup(user, { inviteCode }) {
    return this.post(user, '/groups/join', { inviteCode });
  }

  /** Registers `memberCount` users, who join `group` in the order returned. */
  async addMembers(group, memberCount, userFields = {}) {
    const members = await Promise.all(
      Array.from({ length: memberCount }, (_, index) =>
        this.createUser({
          displayName: MEMBER_NAMES[index] ?? `Member ${index + 1}`,
          ...userFields,
        }),
      ),
    );
    for (const member of members) {
      await this.joinGroup(member, group);
    }
    return members;
  }

  /** By default the series is weekly, and its first occurrence is open and two days away. */
  createSeries(admin, group, fields = {}) {
    return this.post(admin, `/groups/${group.id}/series`, {
      title: 'Five-a-side',
      venueName: 'Riverside Park, pitch 2',
      venueAddress: 'Albert Bridge Road, London SW11 4NJ',
      arrivalNotes: 'Use the gate by the boating lake. Parking is free after 17:00.',
      lat: 51.4816,
      lng: -0.1571,
      anchorDate: formatInTimeZone(addDays(new Date(), 2), TIME_ZONE, 'yyyy-MM-dd'),
      startLocal: '19:00',
      durationMin: 90,
      frequency: 'weekly',
      rsvpLeadDays: 6,
      reminderLeadHours: 24,
      threshold: 0,
      ...fields,
    });
  }

  async listOccurrences(user, group) {
    return (await this.get(user, `/groups/${group.id}/occurrences`)).items;
  }

  /** Creates an admin, a group with `memberCount` more members, and a series. */
  async createOpenOccurrence({ memberCount = 0, isVerified = false, ...seriesFields } = {}) {
    const admin = await this.createUser({ isVerified });
    const group = await this.createGroup(admin);
    const members = await this.addMembers(group, memberCount, { isVerified });
    const series = await this.createSeries(admin, group, seriesFields);
    const [occurrence] = await this.listOccurrences(admin, group);
    return { admin, members, group, series, occurrence };
  }

  /** Moves `occurrence` to 07:00 on the following day. */
  moveOccurrence(admin, occurrence) {
    return this.put(admin, `/occurrences/${occurrence.id}`, {
      ...occurrence,
      localDate: formatInTimeZone(addDays(occurrence.startsAt, 1), TIME_ZONE, 'yyyy-MM-dd'),
      startLocal: '07:00',
    });
  }

  putRsvp(user, occurrence, fields = {}) {
    const body = { answer: 'in', guests: 0, ...fields };
    return this.put(user, `/occurrences/${occurrence.id}/rsvp`, body);
  }
}
