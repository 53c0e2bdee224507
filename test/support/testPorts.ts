// Tests have their own ports by default, so that they can run beside `npm run dev`.
process.env.JABSTEP_PORT_OFFSET ??= '20000';
