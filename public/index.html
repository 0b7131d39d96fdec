<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <!-- assets/logo.png at 32 px. It is embedded because Chromium refetches a favicon file on navigation, even offline. -->
    <link
      rel="icon"
      href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAMAAABEpIrGAAAC5VBMVEUAAAAYk30WkX4XlH0WkH0WkX0WkXwVj3wMcWQLcGMMb2MLbWELb2MLb2IKbWEWkX0Wkn4Wkn4Wkn4Wkn4WkX4WkH0WkX0WkX0Vj3wWj3wVjnsVjnsVjXoVjXoUjHkUi3kUingNdmgNdWcNdGcNdGcMc2YMc2YMcmUMcmUMcWQLcWQLcGMLb2MLb2MLb2ILbmILbmILbmILbmILb2IWkn4WkX0WkHwVjnsVjXoTjHkUjXoUjHoSi3g5no4umIgTi3kUi3kSinc9n5DO5+NisaUQiXYUingTiXchkH+429b///+ZzMQTincQh3Vos6j6/Pzh8O46nI0Rh3UTh3YSh3YZi3q32tWj0MkYinkSh3UThnURhnQQhXQylofj8O72+vlttKoRhXQShnUShXQrkoMXiHdIoZT0+fji8O5En5EPhHIShHMRhHMdinqw1tBosaZPpJf4+/q+3dkjjX0Qg3IRg3IPgXFrsqfh7+2WyMH1+vn9/v6BvbQQgnIRgnEQgXApjoDR5uP7/Pz+/v6s083J4t/f7uw0lIYPgXARgXAOf29ztavl8e9Cm46729Z+urIQf3AQf28Yg3S62tWjzsdQoZXy+Pe929cYhHQQfm8OfW4sjX/q9PKdysRcp5yUxb7d7esqjH4QfW4NfGw5k4fs9PPt9fRhqZ9QoJWoz8o/l4vV6OXq8/I3koUPfG0Ne2s1kYTp8/Hv9vWBurIjh3lVopf1+fm42NOWxr8Pe2wOemsihnjU5+T3+/pXo5hzsqmHvbY5koagy8UPemubyMLx9/ZDl4snh3pSn5XK4d6bx8EOeWoLd2hClYrn8fDa6uguin58tq7r9PNBlYoOd2l1sanA29hFlosNdmgSeWtzsKjm8O+ozslUnpT4+/sNdWcMdWc8j4SUwrx1sKlYoJbg7ezM4d+RwLoNdGcMdGYKcmURdmkZe24qhXkbfHAMc2YMc2ULcmUKcmQMcmULcGQLb2MLbmI9NutZAAAANHRSTlMAAAAAAAAAAAAAAAAAAAAQYLvt/mAprfcqyw+tYfa77P397Lu6YfYPrSrLKq33D2C77f5gUJ1tpwAAAhlJREFUOMtjYGBk4hcQFBI2QQPCQoIi/EzMDAwsrKJi4qZYgbiYKAsbA7uEpBlOICnBziAlbY4HSEsxyMhaoABLK2SerAyDnDUKsLG1s0fmyzHIOyADRydnF1dkAXkGBTck4O7h6eXtgyyiwOCODHz9/L0CAoOQhRiCkUBIaJiXl1d4RCSSGEMUAkTHxMYBFcQnJCYhBBmS4SAxJTUtHajAKyMzCyHKkA0DObl5+QWFIAVeRcUlcGGGUhgoK/evqKwCK6iuqYULM9RBQX1Do5dXU7VXc0url1dbewdMnKETCrq6q8G6e3r7gGR/F0ycYQIETJw0GSzvNWXqNCA5fcZEqATDTAiYNbvNy2vO3B7/efNByhYsnAWVYFgEAYuXLPXyWrZ8xcpVq72avbzWrF0MlWBYBwHrN2wEaty0ecvWbdt3+Htt3LAeKsGwEwJ27d4DMnrvvv0HDh6q9tqzexdUgmEXFBw+AlJw9NjxEyeBVpw6DBNnOA0FZ86eAyo4f+HiJSB17vIZmDjDFTi4us3L69p1oFu9tl1FiDIo3oCBm7due925e8/L6/atm3BBRQal+zDw4P7DR4+fPH32/CGQCQNKDMov4ODlq5ev37x99/7VS4SYCoOq2nsk8OHjp4/IfDVVBnWNz3iAhjoDh6bWF5xAS5ODgZNTW0f3K1agq6PNycXAwM2jp29gaPQNDRgZGhjr8fIxAAC8YvuJ7Lg7KwAAAABJRU5ErkJggg=="
    />
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Unlit needs JavaScript to run.</noscript>
    <div id="root"></div>
  </body>
</html>
