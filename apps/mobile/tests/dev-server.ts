import { create, type AxiosInstance } from 'axios';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Schemas } from '../lib/api/schemas';

/** The time at which the server's clock stands still until a test advances it. */
export const PINNED_TIME = '2027-01-09T10:00:00Z';

export const staffLogin = { email: 'staff@salbei.example', password: 'salbei-test' };

const targetDirectory =
  process.env.CARGO_TARGET_DIR ?? path.resolve(__dirname, '../../../server/target');
const binaryPath = path.join(targetDirectory, 'debug/salbei-dev');

type Role = Schemas['Profile']['role'];

export interface TestAccount {
  token: string;
  profile: Schemas['Profile'];
  /** Calls the API as this account, to arrange data and to check results. */
  apiClient: AxiosInstance;
}

interface RecordedMail {
  reply_to: string | null;
  subject: string;
  body: string;
}

interface RecordedPush {
  device: { token: string };
  message: { title: string; body: string; data: Record<string, unknown> };
}

const iban = 'DE89370400440532013000';
const onboardingFieldsByRole = {
  patient: { name: 'Lena Hoffmann', birth_date: '1991-04-17', iban, health_data_consent: true },
  practice: { name: 'Jonas Lindner', practice_name: 'Osteopathie Lindner' },
  midwife: { name: 'Marie Albers', practice_name: 'Hebammenpraxis Morgenrot', iban },
};

/** The server's dev entry in its own process, on a free port and a database of its own. */
export class DevServer {
  /** Calls the API without a session. */
  readonly httpClient: AxiosInstance;
  private accountCount = 0;

  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcess,
    private readonly temporaryDirectory: string,
  ) {
    this.httpClient = create({ baseURL: url, adapter: 'http', proxy: false });
  }

  static async start() {
    if (!existsSync(binaryPath)) {
      throw new Error(`${binaryPath} is missing; run "cargo build --bin salbei-dev" in server/`);
    }
    const serverArguments = ['--temporary', '--port', '0', '--now', PINNED_TIME];
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'salbei-'));
    const serverProcess = spawn(binaryPath, serverArguments, {
      // The server creates its storage directory inside TMPDIR.
      env: { RUST_LOG: 'error', ...process.env, TMPDIR: temporaryDirectory },
      stdio: ['ignore', 'pipe', 'inherit'],
    });

    for await (const line of createInterface(serverProcess.stdout)) {
      const url = /^Listening on (\S+)/.exec(line)?.[1];
      if (url) {
        return new DevServer(url, serverProcess, temporaryDirectory);
      }
    }
    throw new Error('salbei-dev exited before it listened; its error is printed above');
  }

  /** On SIGTERM the server drops its database. */
  async stop() {
    if (this.serverProcess.kill('SIGTERM')) {
      await once(this.serverProcess, 'exit');
    }
    rmSync(this.temporaryDirectory, { recursive: true, force: true });
  }

  countStoredFiles() {
    const entries = readdirSync(this.temporaryDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).length;
  }

  /** Returns the mails to `address`, oldest first. */
  async listMails(address: string) {
    const response = await this.httpClient.get<RecordedMail[]>('/dev/mailbox', {
      params: { to: address },
    });
    return response.data;
  }

  async getLatestCode(address: string) {
    const code = (await this.listMails(address)).at(-1)?.body.match(/(?<![\w-])\d{6}(?![\w-])/);
    if (!code) {
      throw new Error(`the latest mail to ${address} has no six-digit code`);
    }
    return code[0];
  }

  async listPushes() {
    const response = await this.httpClient.get<RecordedPush[]>('/dev/pushes');
    return response.data;
  }

  /** Also runs every scheduled job; pass 0 to run only those. */
  async advanceClock(seconds: number) {
    await this.httpClient.post('/dev/clock', { advance_seconds: seconds });
  }

  /** Creates an account that has not begun onboarding. */
  async signUp(role: Role) {
    this.accountCount += 1;
    const email = `${role}${this.accountCount}@example.org`;
    await this.httpClient.post('/auth/magic', { email, role });
    const code = await this.getLatestCode(email);
    return this.openSession('/auth/magic/verify', { email, code });
  }

  /** Creates an account that has finished onboarding, with `profileFields` replacing the defaults. */
  async createAccount(
    role: Role = 'patient',
    profileFields: Partial<Schemas['Profile']> = {},
  ): Promise<TestAccount> {
    const account = await this.signUp(role);
    const fields = { ...onboardingFieldsByRole[role], ...profileFields };
    return { ...account, profile: (await account.apiClient.patch('/me', fields)).data };
  }

  /** Posts the outcome form of the back office as a signed-in staff user. */
  async recordStaffOutcome(invoice: Schemas['Invoice'], outcome: Schemas['OutcomeRequest']) {
    const browser = this.httpClient.create({
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      maxRedirects: 0,
      validateStatus: (status) => status === 303,
    });
    const { headers } = await browser.post('/back-office/sign-in', staffLogin);
    browser.defaults.headers.common.Cookie = headers['set-cookie']?.[0]?.split(';')[0];
    await browser.post('/back-office/code', { code: await this.getLatestCode(staffLogin.email) });
    const version = invoice.timeline.at(-1)?.id;
    await browser.post(`/back-office/invoices/${invoice.id}`, { ...outcome, version });
  }

  private async openSession(route: string, credentials: object): Promise<TestAccount> {
    const { token, profile } = (await this.httpClient.post(route, credentials)).data;
    const apiClient = this.httpClient.create({ headers: { Authorization: `Bearer ${token}` } });
    return { token, profile, apiClient };
  }
}
