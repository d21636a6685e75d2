name: Zagreb
aka: [Zagabria]
depth: short
country: HR
region: europe
timeZone: Europe/Zagreb
at: [45.8130, 15.9772]
categories: [city]
tagline: Long coffees under a tiled hill town
expect: >-
  Croatia's capital feels Austrian rather than Adriatic, with a gas-lit upper town and a lower one of parks and café terraces.
  Repairs after the 2020 earthquake still affect the cathedral and several large museums. The city empties in August and fills for Advent.
highlights: [Red parasols at Dolac market, The noon cannon, A museum of love gone wrong]
bestMonths: [4, 5, 6, 9, 10, 12]
nights: [2, 3]
climate:
  highC: [4, 7, 12, 18, 22, 26, 28, 28, 22, 16, 10, 5]
  lowC: [-1, 0, 4, 8, 12, 16, 18, 17, 13, 9, 4, 0]
  rainDays: [7, 7, 7, 9, 9, 10, 8, 8, 9, 9, 9, 8]
closingDays: Jan 1,Nov 1,Dec 25 off
transport: { mode: tram, kmh: 14, accessMinutes: 9, advice: "Blue trams meet at Jelačić Square. Tickets are cheapest from Tisak kiosks and must be stamped on board." }
areas:
  - { name: Upper Town, aka: [Gornji Grad], at: [45.8160, 15.9750], stay: true, about: "Two medieval hills with a street of bars between." }
  - { name: Lower Town, aka: [Donji Grad], at: [45.8095, 15.9750], stay: true, about: "Habsburg blocks around a horseshoe of squares." }
  - { name: Maksimir, at: [45.8230, 16.0190], about: "Oak woods and the football ground, to the east." }
hubs:
  - { name: Zagreb Airport, is: airport, code: ZAG, at: [45.7405, 16.0690], by: bus, minutes: 50, how: "The shuttle ends at the coach station, where tram 6 continues." }
  - { name: Zagreb Glavni kolodvor, is: station, at: [45.8046, 15.9788], by: walk, minutes: 14, how: "Walk north through three garden squares." }
dishes:
  - { name: štrukli, for: meal, diets: [vegetarian], about: "Thin dough rolled round curd cheese and baked in cream." }
  - { name: turkey with mlinci, for: meal, about: "Roast bird with torn flatbread soaked in the dripping." }
  - { name: kremšnita, for: snack, about: "A tall, wobbling custard slice." }
sights:
  - { name: St Mark's Church, is: landmark, area: Upper Town, at: [45.8163, 15.9737], fame: 5, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Coats of arms in glazed roof tiles", about: "It stands between parliament and government, so barriers may keep you at a distance." }
  - { name: Dolac Market, is: market, area: Upper Town, at: [45.8143, 15.9772], fame: 5, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-13:30", best: morning,
      why: "Farm cheese and cornbread at dawn", about: "Growers have sold under red parasols above the main square since 1930.", tip: "During rebuilding work the stalls move to the streets close by." }
  - { name: Museum of Broken Relationships, is: museum, area: Upper Town, at: [45.8150, 15.9735], fame: 5, minutes: 60, tags: [art, local-life], setting: indoor, price: 1, hours: "10:00-20:00", kids: dull,
      why: "Ordinary things left after love", about: "Each donated object comes with its owner's story, funny or bleak." }
  - { name: Lotrščak Tower, is: viewpoint, area: Upper Town, at: [45.8146, 15.9733], fame: 4, minutes: 30, tags: [views, history], setting: mixed, price: 1, hours: "Tu-Su 11:00-19:00", effort: moderate, kids: great,
      why: "A cannon fired every noon", about: "The 13th-century gate tower stands at the top of a very short funicular." }
  - { name: Ban Jelačić Square, is: square, area: Lower Town, at: [45.8131, 15.9773], fame: 4, minutes: 30, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Everyone meets under the horse's tail", about: "The hub of the city, a short walk below the cathedral." }
  - { name: Tkalčićeva Street, is: nightlife, area: Upper Town, at: [45.8165, 15.9763], fame: 4, minutes: 70, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Terraces along a buried stream", about: "Low painted houses, nearly all of them now bars." }
  - { name: Stone Gate, aka: [Kamenita vrata], is: landmark, area: Upper Town, at: [45.8158, 15.9752], fame: 3, minutes: 15, tags: [religion, history], setting: mixed, price: 0, hours: "24/7",
      why: "A candlelit shrine inside an archway", about: "People stop to pray before a painting that survived the fire of 1731." }
  - { name: Grič Tunnel, is: landmark, area: Upper Town, at: [45.8143, 15.9750], fame: 3, minutes: 20, tags: [history], setting: indoor, price: 0, hours: "09:00-21:00", kids: great,
      why: "An air-raid shelter as a short cut", about: "It runs 350 metres under the hill between Radićeva and Mesnička streets." }
  - { name: Zrinjevac, is: park, area: Lower Town, at: [45.8103, 15.9782], fame: 3, minutes: 30, tags: [nature, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Plane trees and a bandstand", about: "The first of the garden squares that lead down to the station." }
  - { name: Zagreb City Museum, is: museum, area: Upper Town, at: [45.8191, 15.9750], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-18:00; Su 10:00-14:00",
      why: "Walk across a map of the Lower Town", about: "Models, shop signs and cathedral statues in a former convent." }
  - { name: Nikola Tesla Technical Museum, is: museum, area: Lower Town, at: [45.8035, 15.9645], fame: 2, minutes: 80, tags: [science], setting: indoor, price: 1, hours: "Tu-Fr 09:00-17:00; Sa,Su 09:00-13:00", kids: great,
      why: "Fire engines and a mock coal mine", about: "Old machines fill timber trade-fair halls." }
  - { name: Maksimir Park, is: park, area: Maksimir, at: [45.8215, 16.0170], fame: 3, minutes: 110, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Five lakes and a small zoo", about: "A bishop's hunting wood opened to the public in 1794." }
  - { name: Strossmayer Promenade, is: viewpoint, area: Upper Town, at: [45.8143, 15.9740], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Chestnut shade along the old wall", about: "Benches look south over the Lower Town's roofs." }
eateries:
  - { name: La Štruk, area: Upper Town, at: [45.8151, 15.9772], cuisine: [croatian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "Nothing but štrukli, salty or sweet" }
  - { name: Stari Fijaker, area: Upper Town, at: [45.8137, 15.9697], cuisine: [croatian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-22:00; Su 11:00-17:00", why: "Sunday-lunch cooking all week" }
  - { name: Vinodol, area: Lower Town, at: [45.8110, 15.9752], cuisine: [croatian], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", why: "Veal and lamb in a vaulted courtyard" }
  - { name: Vincek, area: Lower Town, at: [45.8133, 15.9735], cuisine: [desserts], price: 1, serves: [snack], hours: "Mo-Sa 09:00-22:00", kids: great, why: "Custard slices and chestnut purée" }
