name: Zermatt
aka: [Matterhorn]
depth: short
country: CH
region: europe
timeZone: Europe/Zurich
at: [46.0215, 7.7480]
categories: [adventure]
rhythm: nature
tagline: A car-free village under the Matterhorn
expect: "Zermatt exists to look at one mountain, and trains and cable cars climb three sides of the valley to help. It is very expensive, and the peak can hide for days, so allow a spare one. High trails are clear from about late June to October; many hotels and lifts close in May and November."
highlights: [The rack railway to Gornergrat, The peak reflected in Stellisee, Rösti on a mountain terrace]
bestMonths: [1, 2, 3, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [1, 2, 6, 10, 15, 19, 22, 21, 17, 12, 5, 2]
  lowC: [-7, -7, -4, -1, 3, 7, 9, 9, 5, 2, -3, -6]
  rainDays: [7, 6, 6, 6, 10, 9, 9, 10, 7, 7, 7, 7]
transport: { mode: taxi, kmh: 14, accessMinutes: 8, advice: "Cars must be left at Täsch, a short shuttle train away. Walk the village, or use the small electric buses and taxis." }
areas:
  - { name: Village, at: [46.0215, 7.7480], stay: true, about: "Hotels and watch shops between the station and the church." }
  - { name: Winkelmatten, at: [46.0130, 7.7430], about: "The upper end, by the main cableway." }
hubs:
  - { name: Zermatt station, is: station, at: [46.0242, 7.7480], by: walk, minutes: 5, how: "Narrow-gauge trains climb from Visp in just over an hour." }
  - { name: Zurich Airport, is: airport, code: ZRH, at: [47.4505, 8.5620], by: train, minutes: 225, how: "Change at Visp, and sometimes also at Bern." }
dishes:
  - { name: raclette, for: meal, diets: [gluten-free], about: "Valais cheese melted and scraped over potatoes." }
  - { name: a Valais plate, for: snack, about: "Air-dried beef with rye bread." }
  - { name: Fendant, for: drink, about: "The light white of the Rhône valley." }
sights:
  - { name: Gornergrat Railway, is: ride, area: Village, at: [46.0238, 7.7490], fame: 5, minutes: 200, tags: [views, nature], setting: mixed, price: 4, hours: "08:00-18:00", best: morning, daylight: true, kids: great,
      why: "Glaciers and giants from 3,089 metres", about: "Sit on the right, and in summer stop at Rotenboden for the Riffelsee." }
  - { name: Matterhorn Glacier Paradise, is: ride, area: Winkelmatten, at: [46.0143, 7.7423], fame: 5, minutes: 210, tags: [views, adventure], setting: mixed, price: 4, hours: "08:30-16:00", effort: moderate,
      why: "Europe's highest cable car station", about: "An ice grotto and a platform wait at 3,883 metres, unless wind or maintenance stops the lifts." }
  - { name: Sunnegga and Leisee, is: ride, area: Village, at: [46.0225, 7.7523], fame: 4, minutes: 110, tags: [views], setting: outdoor, price: 3, hours: "Dec-Apr 10,Jun-Oct 5 08:30-16:30", kids: great,
      why: "The classic profile for the lowest fare", about: "An underground funicular reaches a sunny shelf with a paddling lake." }
  - { name: Five Lakes Walk, is: hike, area: Village, at: [46.0226, 7.7525], fame: 4, minutes: 250, tags: [nature, views], setting: outdoor, price: 3, hours: "Jun 25-Sep 08:30-17:00", best: morning, effort: moderate,
      why: "The Matterhorn upside down, three times", about: "Take the lifts to Blauherd and walk ten kilometres back to Sunnegga." }
  - { name: Matterhorn Museum, is: museum, area: Village, at: [46.0196, 7.7463], fame: 4, minutes: 55, tags: [history], setting: indoor, price: 2, hours: "15:00-18:00; Nov off",
      why: "The rope that broke in 1865", about: "A sunken village tells of the first ascent and its four deaths." }
  - { name: Hinterdorf, is: quarter, area: Village, at: [46.0208, 7.7480], fame: 3, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Larch barns on stone mushrooms", about: "The flat discs kept mice out of the grain." }
  - { name: Mountaineers' Cemetery, is: landmark, area: Village, at: [46.0192, 7.7465], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Ice axes on the headstones", about: "About fifty climbers lie behind the parish church." }
  - { name: Kirchbrücke, is: viewpoint, area: Village, at: [46.0187, 7.7472], fame: 3, minutes: 15, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "First light on the summit", about: "Photographers gather on the bridge before dawn." }
  - { name: Gorner Gorge, is: nature, area: Winkelmatten, at: [46.0080, 7.7390], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 1, hours: "Jun-Oct 10 09:30-17:30", effort: moderate, kids: great,
      why: "Wooden walkways over meltwater", about: "The river has polished a slot in green serpentine." }
  - { name: Walk to Zmutt, is: hike, area: Winkelmatten, at: [46.0150, 7.7410], fame: 3, minutes: 150, tags: [nature, history], setting: outdoor, price: 0, hours: "May 15-Oct 08:00-18:00", effort: moderate,
      why: "A hamlet reached without a lift pass", about: "Hay meadows rise gently to a huddle of black chalets." }
  - { name: Furi suspension bridge walk, is: hike, area: Winkelmatten, at: [46.0142, 7.7425], fame: 2, minutes: 130, tags: [nature, adventure], setting: outdoor, price: 2, hours: "Jun-Oct 15 08:30-16:30", effort: moderate, kids: great,
      why: "A swaying span 90 metres up", about: "The loop from the first gondola stop passes glacial potholes." }
  - { name: Bahnhofstrasse, is: quarter, area: Village, at: [46.0222, 7.7472], fame: 3, minutes: 40, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The after-dinner promenade", about: "Bars and bakeries lead up to the Monte Rosa hotel, Whymper's base." }
eateries:
  - { name: Whymper-Stube, area: Village, at: [46.0201, 7.7462], cuisine: [swiss], price: 3, serves: [dinner], diets: [vegetarian], hours: "Dec-Apr 15,Jun 15-Oct 10 17:00-22:00", book: advised,
      why: "Fondue in a snug wooden room" }
  - { name: Walliserkanne, area: Village, at: [46.0225, 7.7474], cuisine: [swiss, pizza], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00",
      why: "Valais dishes since the 1930s" }
  - { name: Brown Cow Pub, area: Village, at: [46.0210, 7.7467], cuisine: [pub, burgers], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:30",
      why: "Burgers in every season" }
  - { name: Bäckerei Fuchs, area: Village, at: [46.0233, 7.7495], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-18:00",
      why: "Mountain guides' fruit bread" }
