name: Bariloche
aka: [San Carlos de Bariloche]
depth: short
country: AR
region: latin-america
timeZone: America/Argentina/Salta
at: [-41.1335, -71.3100]
categories: [adventure]
rhythm: nature
tagline: Cold lakes, beech woods and chocolate
expect: >-
  A busy resort town on Lake Nahuel Huapi, with alpine-style buildings and a national park all round it.
  Addresses west of town go by kilometre posts on one lakeside road, which jams in January and in the ski season. May and June are very wet.
highlights: [Lakes in every direction from Campanario, A forest of cinnamon-coloured trunks, Chocolate on Calle Mitre]
bestMonths: [1, 2, 3, 4, 8, 11, 12]
nights: [3, 5]
climate:
  highC: [22, 23, 20, 15, 10, 7, 7, 8, 11, 14, 17, 20]
  lowC: [7, 6, 5, 2, 1, -1, -1, -1, 0, 2, 4, 6]
  rainDays: [3, 3, 4, 7, 11, 13, 13, 12, 8, 6, 4, 4]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 32, accessMinutes: 8, advice: "A car helps, with chains in winter; leave nothing in it at trailheads. Bus 20 follows the shore to Llao Llao and takes a SUBE card." }
areas:
  - { name: Centro, at: [-41.1340, -71.3080], stay: true, about: "Shops and hotels on a slope above the lake." }
  - { name: Los Kilómetros, at: [-41.1200, -71.4000], stay: true, about: "Cabins and breweries along Avenida Bustillo." }
  - { name: Llao Llao, at: [-41.0600, -71.5300], about: "Wooded peninsulas on the Circuito Chico." }
  - { name: Catedral, at: [-41.1680, -71.4400], about: "The ski village and Lake Gutiérrez." }
hubs:
  - { name: Bariloche Airport, is: airport, code: BRC, at: [-41.1460, -71.1620], by: taxi, minutes: 25, how: "Take a fixed-price car or the infrequent bus 72." }
  - { name: Bariloche bus terminal, is: coach, at: [-41.1325, -71.2750], by: taxi, minutes: 10, how: "It is three kilometres east along the shore." }
dishes:
  - { name: lake trout, for: meal, about: "Grilled with butter, or smoked on a board with venison." }
  - { name: curanto, for: meal, about: "Meat and vegetables buried with hot stones and leaves." }
  - { name: chocolate en rama, for: snack, diets: [vegetarian], about: "Thin sheets scraped into a crumbly log." }
sights:
  - { name: Cerro Campanario chairlift, is: viewpoint, area: Llao Llao, at: [-41.0795, -71.4710], fame: 5, minutes: 75, tags: [views], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Seven minutes to the classic view", about: "A cake shop at the top looks over a tangle of lakes and islands." }
  - { name: Circuito Chico lookout, aka: [Punto Panorámico], is: viewpoint, area: Llao Llao, at: [-41.0830, -71.5260], fame: 5, minutes: 40, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The high point of the lake loop", about: "Lake Moreno lies below, with the red-roofed Llao Llao hotel beyond." }
  - { name: Victoria Island and Arrayanes boat, is: boat, area: Llao Llao, at: [-41.0535, -71.5310], fame: 4, minutes: 420, tags: [nature], setting: mixed, price: 4, hours: "11:00-18:30", book: required,
      why: "Myrtles with cold orange bark", about: "Sailings from Puerto Pañuelo make two landings; park and port fees are extra." }
  - { name: Cerro Catedral lifts, is: ride, area: Catedral, at: [-41.1680, -71.4400], fame: 4, minutes: 180, tags: [views, sport], setting: outdoor, price: 3, hours: "Jan-Feb,Jul-Sep 09:30-16:00", kids: great,
      why: "Argentina's biggest ski mountain", about: "Foot passengers can ride up for the snow or the summer ridge, wind permitting." }
  - { name: Centro Cívico, is: square, area: Centro, at: [-41.1334, -71.3102], fame: 4, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Green stone and cypress logs", about: "The square of 1940 set the style for the town and opens onto the water." }
  - { name: Calle Mitre chocolate shops, is: shop, area: Centro, at: [-41.1337, -71.3060], fame: 4, minutes: 50, tags: [food, shopping], setting: indoor, price: 0, hours: "09:30-22:00", kids: great,
      why: "Fill a box by the quarter kilo", about: "Mamuschka and Rapanui compete within a block of each other." }
  - { name: Cerro Llao Llao walk, is: hike, area: Llao Llao, at: [-41.0480, -71.5500], fame: 4, minutes: 150, tags: [nature, views], setting: outdoor, price: 0, hours: "09:00-17:30", effort: moderate,
      why: "Woodpeckers in tall coihue forest", about: "Zigzags end on rock slabs above the western arms of the lake." }
  - { name: Refugio Frey hike, is: hike, area: Catedral, at: [-41.1700, -71.4385], fame: 3, minutes: 450, tags: [adventure, nature], setting: outdoor, price: 0, hours: "Dec-Apr 08:00-17:30", best: morning, effort: hard, kids: no,
      why: "A stone hut under granite needles", about: "Register online with the park for this 20 km return walk." }
  - { name: Colonia Suiza fair, is: market, area: Llao Llao, at: [-41.0950, -71.5070], fame: 3, minutes: 100, tags: [food, shopping], setting: outdoor, price: 0, hours: "We,Su 11:00-17:00",
      why: "Lunch dug out of the ground", about: "The curanto is uncovered at about one, amid jam and craft stalls." }
  - { name: Cerro Otto cable car, is: ride, area: Los Kilómetros, at: [-41.1305, -71.3700], fame: 3, minutes: 110, tags: [views], setting: mixed, price: 3, hours: "10:00-16:30; May off", kids: great,
      why: "Red cabins to a revolving café", about: "The summit also has, oddly, full-size casts of Michelangelo's statues." }
  - { name: Museum of Patagonia, is: museum, area: Centro, at: [-41.1332, -71.3097], fame: 2, minutes: 45, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Fr 10:00-12:30,14:00-17:00",
      why: "Stuffed condors and frontier history", about: "It covers the Mapuche and the campaign that took their land." }
  - { name: Juramento beer quarter, is: nightlife, area: Centro, at: [-41.1350, -71.3125], fame: 3, minutes: 80, tags: [nightlife, food], setting: indoor, price: 1, hours: "18:00-01:00", best: evening, kids: dull,
      why: "Pints made with Patagonian hops", about: "Taprooms stand side by side just above the civic centre." }
eateries:
  - { name: El Boliche de Alberto, area: Centro, at: [-41.1355, -71.3050], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,20:00-23:30", why: "The grill man takes your order" }
  - { name: Familia Weiss, area: Centro, at: [-41.1328, -71.3030], cuisine: [patagonian], price: 2, serves: [lunch, dinner], hours: "12:00-23:30", kids: great, why: "Smoked boar and goulash in a log hall" }
  - { name: Cervecería Patagonia, area: Llao Llao, at: [-41.0840, -71.5150], cuisine: [pub], price: 3, serves: [lunch, dinner], hours: "12:00-21:00", why: "A beer garden high over Lake Moreno" }
  - { name: Manush, area: Centro, at: [-41.1358, -71.3105], cuisine: [pub], price: 2, serves: [dinner], diets: [vegetarian], hours: "18:00-24:00", why: "House stout and serious pub food" }
