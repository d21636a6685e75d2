name: Curaçao
aka: [Curacao, Willemstad, Kòrsou]
depth: short
country: CW
region: latin-america
timeZone: America/Curacao
at: [12.1040, -68.9300]
categories: [beach]
rhythm: beach
tagline: Dutch gables and limestone coves
expect: >-
  Willemstad is a real trading city in sweet-shop colours, split by a channel that tankers still use.
  The best beaches are small coves nearly an hour's drive west, with reef close to the shore. Bring water shoes for the coral rubble, and leave nothing in a parked car.
highlights: [Crossing the floating bridge, The blue of Grote Knip, Goat stew in the old market]
bestMonths: [1, 2, 3, 4, 5, 6, 7, 8]
nights: [5, 7]
climate:
  highC: [30, 30, 31, 31, 32, 32, 32, 33, 33, 32, 31, 30]
  lowC: [24, 25, 25, 26, 26, 27, 26, 27, 27, 26, 26, 25]
  rainDays: [8, 5, 3, 3, 2, 3, 6, 4, 5, 8, 10, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 34, accessMinutes: 7, advice: "Central Willemstad is walkable, but buses to the west are rare and taxis costly, so hire a car." }
areas:
  - { name: Punda, aka: [Pietermaai], at: [12.1050, -68.9320], stay: true, about: "The oldest quarter and the restored streets east of it." }
  - { name: Otrobanda, at: [12.1085, -68.9375], stay: true, about: "Alleys and murals on the other side of the channel." }
  - { name: Bapor Kibrá, at: [12.0860, -68.8980], about: "Beach clubs on the town's south-eastern edge." }
  - { name: Hato, at: [12.1790, -68.9480], about: "Limestone terraces by the airport." }
  - { name: Westpunt, at: [12.3600, -69.1450], about: "The hilly, thinly settled far end." }
hubs:
  - { name: Curaçao Airport, is: airport, code: CUR, at: [12.1840, -68.9590], by: car, minutes: 25, how: "Car hire desks and metered taxis are outside arrivals." }
dishes:
  - { name: kabritu stobá, for: meal, about: "Goat stew, served with a slab of cornmeal funchi." }
  - { name: arepa di pampuna, for: snack, diets: [vegetarian], about: "Pumpkin pancakes with cinnamon and raisins." }
  - { name: a batido, for: drink, about: "A fruit shake from a roadside van." }
sights:
  - { name: Handelskade and Queen Emma Bridge, aka: [Queen Emma Bridge], is: landmark, area: Punda, at: [12.1060, -68.9350], fame: 5, minutes: 60, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A footbridge that swings for ships", about: "Sixteen pontoons lead to the row of painted gables, and a free ferry runs while they are open." }
  - { name: Grote Knip, aka: [Kenepa Grandi], is: beach, area: Westpunt, at: [12.3513, -69.1517], fame: 5, minutes: 150, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The brightest water on the island", about: "Look down from the terrace by the car park before claiming a patch of sand." }
  - { name: Shete Boka National Park, is: nature, area: Westpunt, at: [12.3690, -69.1150], fame: 4, minutes: 100, tags: [nature, views], setting: outdoor, price: 2, hours: "09:00-16:00",
      why: "Swells exploding in narrow inlets", about: "Short tracks reach a sea cave and the booming Boka Pistol." }
  - { name: Mikvé Israel-Emanuel Synagogue, aka: [Curaçao synagogue], is: synagogue, area: Punda, at: [12.1050, -68.9326], fame: 4, minutes: 45, tags: [religion, history], setting: indoor, price: 2, hours: "Mo-Fr 09:00-16:00",
      why: "Sand on the floor since 1732", about: "No synagogue in the Americas has been in use longer; it shuts to visitors on Jewish holidays." }
  - { name: Kura Hulanda Museum, is: museum, area: Otrobanda, at: [12.1095, -68.9355], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "Mo-Sa 09:00-16:00", kids: dull,
      why: "The slave trade, told at its quay", about: "Shackles and a rebuilt ship's hold are set beside West African art." }
  - { name: Playa Piskadó, aka: [Playa Grandi], is: beach, area: Westpunt, at: [12.3700, -69.1535], fame: 4, minutes: 70, tags: [animals, beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Turtles around the fishermen's pier", about: "They come for the scraps, and should be given room." }
  - { name: Mount Christoffel, is: hike, area: Westpunt, at: [12.3515, -69.1050], fame: 3, minutes: 180, tags: [nature, views, adventure], setting: outdoor, price: 2, hours: "06:00-13:00", best: morning, effort: hard,
      why: "A rocky climb to the highest point", about: "Register at the Savonet gate; the heat means that nobody may start after ten." }
  - { name: Hato Caves, is: nature, area: Hato, at: [12.1790, -68.9480], fame: 3, minutes: 60, tags: [nature, history], setting: indoor, price: 2, hours: "09:00-15:30", effort: moderate,
      why: "Warm chambers with a bat colony", about: "People escaping slavery hid in this raised reef, now reached by 49 steps." }
  - { name: Mambo Beach, is: beach, area: Bapor Kibrá, at: [12.0875, -68.8985], fame: 3, minutes: 150, tags: [beach, shopping], setting: outdoor, price: 1, hours: "09:00-18:00", everyDay: true,
      why: "Day beds behind a breakwater", about: "A man-made strand close to town has two storeys of shops and bars." }
  - { name: Floating Market, is: market, area: Punda, at: [12.1068, -68.9320], fame: 3, minutes: 25, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 07:00-15:00", best: morning,
      why: "Fruit shipped over from Venezuela", about: "The stalls stand on the quay, and the boats come when the border allows." }
  - { name: Pietermaai bars, is: nightlife, area: Punda, at: [12.1025, -68.9265], fame: 3, minutes: 90, tags: [nightlife, music, architecture], setting: mixed, price: 0, hours: "18:00-24:00", best: evening, kids: dull,
      why: "Live music among rescued mansions", about: "The lanes off Nieuwestraat take turns to host a band." }
eateries:
  - { name: Plasa Bieu, area: Punda, at: [12.1060, -68.9298], cuisine: [caribbean], price: 1, serves: [lunch], hours: "Mo-Sa 11:00-15:00", why: "Charcoal stews at shared tables" }
  - { name: De Gouverneur, area: Otrobanda, at: [12.1092, -68.9350], cuisine: [caribbean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", book: advised, why: "Banana soup on a harbour balcony" }
  - { name: Mundo Bizarro, area: Punda, at: [12.1030, -68.9272], cuisine: [international], price: 3, serves: [dinner, drinks], hours: "Mo-Sa 17:30-22:00", why: "Dinner in a Cuban-style salon" }
  - { name: Restaurant Playa Forti, area: Westpunt, at: [12.3665, -69.1535], cuisine: [caribbean], price: 2, serves: [lunch], hours: "Tu-Su 11:30-17:00", why: "Snapper beside the cliff jumpers" }
