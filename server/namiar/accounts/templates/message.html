<!doctype html>
{# Mail clients drop style sheets and flexbox, so the layout is a table with inline styles. -#}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ texts.subject }}</title>
  </head>
  <body style="margin: 0; background: #1c1c1b">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#1c1c1b">
      <tr>
        <td align="center" style="padding: 32px 24px">
          <div style="max-width: 440px; text-align: left; color: #c2c1bd; font: 15px/22px Inter, -apple-system, Roboto, Arial, sans-serif">
            <p style="margin: 0 0 32px; color: #ffffff; font-size: 22px; font-weight: 600">Namiar<span style="color: #ff7a45">.</span></p>
            <h1 style="margin: 0 0 10px; color: #ffffff; font-size: 32px; line-height: 37px; font-weight: 600">{{ texts.heading }}</h1>
            <p style="margin: 0 0 24px">{{ texts.instruction }}</p>
            <a href="{{ link_url }}" style="display: block; padding: 16px; border-radius: 27px; background: #ffffff; color: #0a0a0a; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none">{{ texts.sign_in_button }}</a>
            <p style="margin: 24px 0">{{ texts.validity }}</p>
            <p style="margin: 0 0 24px; padding: 16px; border-radius: 14px; background: #292927; font-size: 13px; line-height: 18px">
              {{ texts.copy_hint }}<br />
              <a href="{{ link_url }}" style="color: #ff7a45; word-break: break-all">{{ link_url }}</a>
            </p>
            <p style="margin: 0; color: #a3a29d; font-size: 13px; line-height: 18px">{{ texts.unrequested_hint }}</p>
          </div>
        </td>
      </tr>
    </table>
  </body>
</html>
