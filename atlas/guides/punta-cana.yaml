name: Punta Cana
aka: [Bávaro, Bavaro]
depth: short
country: DO
region: latin-america
timeZone: America/Santo_Domingo
at: [18.6850, -68.4180]
categories: [beach]
rhythm: beach
tagline: Coconut palms and all-inclusive days
expect: >-
  The eastern tip of the Dominican Republic is some 50 km of white beach lined with resorts, and has no real town.
  Outings are mostly booked parks and boat trips with hotel pick-up. Sargassum washes in from spring to autumn, and tap water is not for drinking.
highlights: [A slow day on Bávaro Beach, The sandbank on the way to Saona, A cold swim in Hoyo Azul]
bestMonths: [1, 2, 3, 4, 12]
nights: [5, 7]
climate:
  highC: [28, 28, 28, 29, 30, 31, 31, 31, 31, 31, 30, 28]
  lowC: [22, 22, 22, 23, 24, 25, 25, 25, 25, 24, 23, 22]
  rainDays: [10, 7, 7, 7, 9, 8, 8, 9, 10, 11, 11, 11]
transport: { mode: taxi, kmh: 36, accessMinutes: 10, advice: "Hotel taxis charge high fixed fares in dollars. Uber costs less but may have to meet you outside the resort gate.", links: [[Bávaro, Bayahibe, bus, 90], [Cap Cana, Bayahibe, bus, 80]] }
areas:
  - { name: Bávaro, at: [18.6800, -68.4200], stay: true, about: "The main run of hotels, around the shops of Los Corales." }
  - { name: Cap Cana, at: [18.4900, -68.4000], stay: true, about: "Gated estates south of the airport." }
  - { name: Macao, at: [18.7700, -68.5400], about: "Open coast and farmland to the north." }
  - { name: Higüey, at: [18.6160, -68.7100], about: "The provincial capital, inland among cane fields." }
  - { name: Bayahibe, at: [18.3695, -68.8385], about: "The Caribbean fishing village where the Saona boats load." }
hubs:
  - { name: Punta Cana Airport, is: airport, code: PUJ, at: [18.5630, -68.3680], by: taxi, minutes: 30, how: "Book a transfer in advance and fill in the free e-ticket before flying." }
dishes:
  - { name: pescado con coco, for: meal, about: "Fish simmered in coconut milk with peppers." }
  - { name: sancocho, for: meal, about: "A thick stew of several meats, yuca and plantain." }
  - { name: mamajuana, for: drink, about: "Rum, red wine and honey steeped with bark." }
sights:
  - { name: Bávaro Beach, aka: [Playa Bávaro], is: beach, area: Bávaro, at: [18.6870, -68.4140], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Warm shallows behind a long reef", about: "You can walk for an hour either way from the public paths at Los Corales." }
  - { name: Saona Island excursion, is: boat, area: Bayahibe, at: [18.3695, -68.8395], fame: 5, minutes: 435, tags: [beach, nature], setting: outdoor, price: 4, hours: "09:00-16:30", book: required, best: morning,
      why: "Speedboat out, catamaran home", about: "Coaches collect from hotels for the boats at Bayahibe, which pause at a waist-deep sandbank.", tip: "Pick-up is around seven and you may not be back until dusk." }
  - { name: Scape Park and Hoyo Azul, is: activity, area: Cap Cana, at: [18.4840, -68.4400], fame: 4, minutes: 300, tags: [adventure, nature], setting: outdoor, price: 4, hours: "09:00-17:00", book: advised, kids: great, effort: moderate,
      why: "A turquoise pool below a cliff", about: "One ticket covers the sinkhole, caves and zip lines." }
  - { name: Macao Beach, aka: [Playa Macao], is: beach, area: Macao, at: [18.7720, -68.5380], fame: 4, minutes: 150, tags: [beach, sport, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Surf lessons and fried fish", about: "Dominican families keep to the calmer corner under the headland." }
  - { name: Juanillo Beach, is: beach, area: Cap Cana, at: [18.4790, -68.3960], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 2, hours: "09:00-18:00", book: advised,
      why: "Raked sand with no hawkers", about: "The estate gate asks for a passport and may want a restaurant booking or a fee." }
  - { name: Indigenous Eyes Reserve, aka: [Ojos Indígenas], is: nature, area: Cap Cana, at: [18.5130, -68.3760], fame: 3, minutes: 130, tags: [nature, animals], setting: outdoor, price: 4, hours: "08:30-16:30", book: required,
      why: "Twelve springs in lowland forest", about: "A few of the lagoons have swimming decks, shared with turtles." }
  - { name: Coco Bongo, is: show, area: Bávaro, at: [18.6355, -68.3955], fame: 4, minutes: 180, tags: [nightlife, music], setting: indoor, price: 4, hours: "We-Su 21:00-02:00", best: evening, book: advised, kids: no,
      why: "Acrobats, tribute acts and confetti", about: "The standard ticket means standing all night, with drinks included." }
  - { name: Bávaro catamaran cruise, is: boat, area: Bávaro, at: [18.6770, -68.4030], fame: 3, minutes: 180, tags: [beach, music], setting: outdoor, price: 3, hours: "09:00-12:15", book: required,
      why: "A snorkel stop, then rum on a shoal", about: "Most boats are floating parties, so ask if you want a quiet one." }
  - { name: Basilica of Higüey, aka: [Basílica de la Altagracia], is: church, area: Higüey, at: [18.6160, -68.7170], fame: 3, minutes: 50, tags: [religion, architecture, art], setting: indoor, price: 1, hours: "08:00-18:00",
      why: "Soaring concrete for a small icon", about: "The country's chief shrine turns away anyone in beachwear." }
  - { name: Cabeza de Toro Beach, is: beach, area: Bávaro, at: [18.6550, -68.3640], fame: 2, minutes: 90, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the fishing boats moor", about: "A quieter, weedier shore where skippers offer half-day charters." }
eateries:
  - { name: Jellyfish, area: Bávaro, at: [18.6720, -68.4000], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "11:30-22:00", book: advised, why: "Lobster under a bamboo roof" }
  - { name: Citrus, area: Bávaro, at: [18.6832, -68.4160], cuisine: [international], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", why: "A broad menu in Los Corales" }
  - { name: La Yola, area: Cap Cana, at: [18.5070, -68.3750], cuisine: [seafood], price: 4, serves: [dinner], hours: "We-Mo 18:30-22:00", book: required, why: "Snapper on a boat-shaped jetty" }
