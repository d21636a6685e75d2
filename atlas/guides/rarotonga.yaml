name: Rarotonga
aka: [Avarua, Cook Islands, Raro]
depth: short
country: CK
region: oceania
timeZone: Pacific/Rarotonga
at: [-21.2555, -159.7320]
categories: [beach]
rhythm: beach
tagline: One road, one lagoon, many roosters
expect: >-
  The largest of the Cook Islands is 32 km round, with sharp green peaks in the middle and no building much taller than a palm.
  It uses New Zealand dollars and keeps Sunday for church. The lagoon is gentle, but the passages through the reef have drowned strong swimmers.
highlights: [Paddling to the islets off Muri, Saturday at Punanga Nui, Drums and fire at an island night]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [5, 7]
climate:
  highC: [29, 29, 29, 28, 27, 26, 25, 25, 25, 26, 27, 28]
  lowC: [23, 24, 23, 22, 21, 20, 19, 19, 19, 20, 21, 22]
  rainDays: [15, 16, 15, 14, 13, 11, 10, 10, 10, 10, 11, 14]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 28
  accessMinutes: 6
  advice: "Two hourly buses are marked Clockwise and Anti-clockwise, with few on Sunday. Cars and scooters keep left and stay under 50 km/h."
  links: [[Muri, Arorangi, car, 25], [Avarua, Titikaveka, car, 27]]
areas:
  - { name: Muri, at: [-21.2555, -159.7320], stay: true, about: "The main holiday village, on the widest lagoon." }
  - { name: Avarua, at: [-21.2060, -159.7760], about: "The one-street capital on the north shore." }
  - { name: Arorangi, at: [-21.2300, -159.8270], stay: true, about: "The sheltered sunset side." }
  - { name: Titikaveka, at: [-21.2700, -159.7600], about: "Quiet southern shore with the clearest water." }
hubs:
  - { name: Rarotonga Airport, is: airport, code: RAR, at: [-21.2010, -159.7980], by: taxi, minutes: 25, how: "Arrange a transfer through your accommodation." }
dishes:
  - { name: ika mata, for: meal, about: "Tuna cured in lime and folded into coconut cream." }
  - { name: rukau, for: meal, diets: [vegetarian], about: "Taro leaves cooked down with coconut and onion." }
  - { name: banana poke, for: snack, diets: [vegetarian], about: "A sticky baked pudding set with arrowroot." }
sights:
  - { name: Muri Lagoon, is: beach, area: Muri, at: [-21.2570, -159.7305], fame: 5, minutes: 180, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wade or kayak to four islets", about: "Wear reef shoes, because stonefish lie on the bottom." }
  - { name: Punanga Nui Market, is: market, area: Avarua, at: [-21.2050, -159.7825], fame: 5, minutes: 90, tags: [food, shopping, music], setting: outdoor, price: 0, hours: "Sa 07:00-12:30", best: morning, kids: great,
      why: "The whole island at breakfast", about: "Children's dance groups perform between the pearl and pawpaw stalls." }
  - { name: Aroa Marine Reserve, is: beach, area: Arorangi, at: [-21.2560, -159.8170], fame: 4, minutes: 130, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Butterflyfish for first-timers", about: "A long fishing ban has left the shallows crowded with life." }
  - { name: The Needle hike, aka: [Te Rua Manga, Cross-Island Track], is: hike, area: Avarua, at: [-21.2270, -159.7890], fame: 4, minutes: 200, tags: [adventure, views], setting: outdoor, price: 0, hours: "07:00-16:00", best: morning, effort: hard,
      why: "A ladder of roots to a rock spire", about: "Return the same way unless you have a guide, and skip it after rain." }
  - { name: Te Vara Nui night show, is: show, area: Muri, at: [-21.2545, -159.7340], fame: 4, minutes: 150, tags: [music, food], setting: mixed, price: 4, hours: "Tu,Th,Sa 19:00-21:45", best: evening, book: required, kids: great,
      why: "Dancers on floating stages", about: "A buffet comes first, followed by the tale of a voyaging chief." }
  - { name: Muri lagoon cruise, is: boat, area: Muri, at: [-21.2565, -159.7305], fame: 4, minutes: 285, tags: [animals, music], setting: outdoor, price: 3, hours: "Mo-Fr 10:30-15:30", book: advised, kids: great,
      why: "Giant clams and ukulele jokes", about: "Glass-bottomed boats stop for a snorkel and a fish barbecue on Koromiri." }
  - { name: Muri Night Market, is: market, area: Muri, at: [-21.2550, -159.7322], fame: 3, minutes: 60, tags: [food], setting: outdoor, price: 0, hours: "Tu-Th,Su 17:00-20:30",
      why: "Garlic prawns at trestle tables", about: "Bring cash, and come early for the coconut pie." }
  - { name: Avarua CICC church, is: church, area: Avarua, at: [-21.2075, -159.7710], fame: 3, minutes: 80, tags: [religion, music], setting: indoor, price: 0, hours: "Su 10:00-11:30",
      why: "Hymns that shake the coral walls", about: "Neatly dressed visitors are welcome at the service in this church of 1853." }
  - { name: Te Ara Museum, is: museum, area: Muri, at: [-21.2610, -159.7350], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00",
      why: "From canoe voyages to self-rule", about: "The shop stocks only things made in the islands." }
  - { name: Maire Nui Gardens, is: garden, area: Titikaveka, at: [-21.2690, -159.7530], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "Mo-Fr 09:00-15:00",
      why: "Gingers and lilies under the peaks", about: "Grass paths wander through seven acres, along with the mosquitoes." }
  - { name: Black Rock, is: viewpoint, area: Arorangi, at: [-21.2075, -159.8240], fame: 3, minutes: 45, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Where spirits leave for Avaiki", about: "Basalt boulders break the white sand near the end of the runway." }
eateries:
  - { name: Trader Jacks, area: Avarua, at: [-21.2048, -159.7745], cuisine: [seafood, pizza], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 11:30-21:00", why: "A harbour bar rebuilt after cyclones" }
  - { name: Charlie's, area: Titikaveka, at: [-21.2700, -159.7450], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-20:30", kids: great, why: "Fish sandwiches to feed two" }
  - { name: Tamarind House, area: Avarua, at: [-21.2045, -159.7600], cuisine: [pacific], price: 3, serves: [dinner], diets: [vegetarian], hours: "Tu-Sa 17:30-21:00", book: advised, why: "Curries on a colonial veranda" }
  - { name: Sandals at Pacific Resort, area: Muri, at: [-21.2555, -159.7310], cuisine: [pacific], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00", why: "Lagoon tables, open on Sundays too" }
