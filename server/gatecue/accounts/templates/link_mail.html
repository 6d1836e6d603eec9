<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$subject</title>
  </head>
  <body style="margin: 0; background: #f8fafc; color: #0f172a; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; padding: 32px 16px; table-layout: fixed">
      <tr>
        <td style="padding: 0 4px 16px; color: #0b6e9f; font-size: 22px; font-weight: 800">GateCue</td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 16px">
          <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.25; font-weight: 800">$heading</h1>
          <p style="margin: 0 0 24px; color: #475569">$introduction</p>
          <a href="$link_url" style="display: block; padding: 14px 16px; background: #0e7bb0; border-radius: 14px; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">$button</a>
          <p style="margin: 16px 0 24px; color: #475569; font-size: 14px; text-align: center">$expiry</p>
          <p style="margin: 0; padding-top: 20px; border-top: 1px solid #e2e8f0; color: #5b6b82; font-size: 13px">
            $alternative<br />
            <span style="color: #0b6e9f; word-break: break-all">$link_url</span>
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 4px 0; color: #5b6b82; font-size: 13px">$footer</td>
      </tr>
    </table>
  </body>
</html>
