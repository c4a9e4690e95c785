import mailCatalogue from '../../i18n/en/mail.json' with {type: 'json'};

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
  const message = mailCatalogue[messageName];
  return {
    subject: message.subject,
    text: [message.introduction, url, message.footer].filter(Boolean).join('\n\n'),
    html: renderHtml(message, url),
  };
}
