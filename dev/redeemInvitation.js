const CODE_LINE_PATTERN = /^[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}$/m;

/** Returns the one-time code in an invitation or password reset mail. */
function readCode(mail) {
  return mail.text.match(CODE_LINE_PATTERN)[0];
}

/** Redeems the invitation in `mail` for `{ hostname, email, password }` and returns the session. */
function redeemInvitation(api, credentials, mail) {
  return api.post('/auth/redeem', { ...credentials, code: readCode(mail) });
}

module.exports = { readCode, redeemInvitation };
