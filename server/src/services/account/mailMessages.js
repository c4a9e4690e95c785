const MESSAGES = {
  'sign-in': {
    subject: 'Sign in to Ridgepace',
    introduction: 'Open this link on your phone to sign in. It works once, for 15 minutes.',
    action: 'Sign in',
    footer: 'If you did not ask for it, you can ignore this email.',
  },
  'confirm-email': {
    subject: 'Confirm your email for Ridgepace',
    introduction:
      'Confirm your address to back up your races, plans and notes. The link works for 24 hours.',
    action: 'Confirm email',
    footer:
      'If you did not create an account, ignore this email. Nobody can confirm your address without it.',
  },
  'delete-account': {
    subject: 'Delete your Ridgepace account',
    introduction:
      'If this address has a Ridgepace account, open this link and confirm to delete it. The link works once, for 15 minutes.',
    action: 'Review and delete',
    footer: 'If you did not ask for this, ignore this email. Nothing is deleted until you confirm.',
  },
  'password-set': {
    subject: 'Your Ridgepace password was changed',
    introduction: 'A new password was set for your account.',
    footer:
      'If this was not you, open Ridgepace, sign in with an email link and change your password in Settings. That signs out every other phone.',
  },
};

function renderHtml({subject, introduction, action, footer}, url) {
  const button = `<p style="margin:28px 0"><a href="${url}" style="display:inline-block;padding:16px 32px;border-radius:28px;background:#0A6B4A;color:#FFFFFF;font-weight:700;text-decoration:none">${action}</a></p>`;
  return `<div style="max-width:480px;margin:0 auto;padding:32px 16px;font:16px/1.5 Helvetica,Arial,sans-serif;color:#131A17">
<h1 style="font-size:24px;line-height:1.2">${subject}</h1>
<p>${introduction}</p>
${url ? button : ''}
<p style="font-size:14px;color:#55615B">${footer}</p>
</div>`;
}

/** A message holds no text from a user, so nothing needs escaping. `url` is optional. */
export function renderMailMessage(messageName, url) {
  const message = MESSAGES[messageName];
  return {
    subject: message.subject,
    text: [message.introduction, url, message.footer].filter(Boolean).join('\n\n'),
    html: renderHtml(message, url),
  };
}
