<!doctype html>
<html lang="ko">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
            name="description"
            content="예체능 학원의 입학, 출결, 차량, 수강료를 한곳에서 관리해요."
        />
        <title>Madang</title>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./src/main.js"></script>
    </body>
</html>
