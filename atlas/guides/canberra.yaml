name: Canberra
depth: short
country: AU
region: oceania
timeZone: Australia/Sydney
at: [-35.2800, 149.1310]
categories: [city]
tagline: A planned capital in the bush
expect: >-
  Canberra was drawn as circles and triangles around an artificial lake, and holds the nation's best museums, most of them free.
  Kangaroos graze within sight of Parliament. Everything is further apart than it looks, evenings are quiet, and winter nights fall below freezing.
highlights: [The Last Post at the War Memorial, Ned Kelly at the National Gallery, The city's geometry from Mount Ainslie]
bestMonths: [3, 4, 9, 10, 11]
nights: [2, 3]
climate:
  highC: [30, 28, 25, 21, 16, 13, 12, 14, 17, 21, 24, 27]
  lowC: [14, 14, 11, 7, 3, 1, 0, 1, 4, 6, 10, 12]
  rainDays: [6, 5, 5, 4, 5, 6, 6, 7, 7, 7, 8, 6]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 24, accessMinutes: 14, advice: "Buses and the tram take bank cards but thin out at weekends. A car or hired bicycle makes the lakeside sights much easier.", links: [[Civic, Ainslie, taxi, 18], [Parkes, Ainslie, taxi, 20], [Acton, Ainslie, taxi, 22]] }
areas:
  - { name: Civic, at: [-35.2780, 149.1350], stay: true, about: "The shopping centre and the bars of Braddon." }
  - { name: Parkes, aka: [Parliamentary Triangle], at: [-35.3020, 149.1320], stay: true, about: "National institutions on lawns south of the lake." }
  - { name: Acton, at: [-35.2850, 149.1150], about: "The university, below Black Mountain." }
  - { name: Ainslie, at: [-35.2700, 149.1583], about: "A bush reserve with no bus to its top." }
hubs:
  - { name: Canberra Airport, is: airport, code: CBR, at: [-35.3070, 149.1900], by: bus, minutes: 25, how: "Rapid bus 3 runs to the city interchange." }
  - { name: Jolimont Centre, is: coach, at: [-35.2778, 149.1287], by: walk, minutes: 5, how: "Sydney coaches stop on Northbourne Avenue." }
dishes:
  - { name: black truffle, for: meal, about: "Dug on nearby farms from June to August and shaved over everything." }
  - { name: Canberra riesling, for: drink, about: "A dry, limey white from cool vineyards round Murrumbateman." }
  - { name: an Anzac biscuit, for: snack, diets: [vegetarian], about: "Oats, coconut and golden syrup." }
sights:
  - { name: Australian War Memorial, is: museum, area: Civic, at: [-35.2810, 149.1485], fame: 5, minutes: 170, tags: [history], setting: indoor, price: 0, hours: "10:00-16:00", best: afternoon,
      why: "Poppies beside 103,000 names", about: "Shrine and museum in one, with a bookable Last Post ceremony after closing." }
  - { name: Parliament House, is: landmark, area: Parkes, at: [-35.3070, 149.1255], fame: 5, minutes: 100, tags: [architecture, history, views], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "Stand on the lawn above the politicians", about: "Both chambers are open, and Question Time is at two on sitting days." }
  - { name: National Gallery of Australia, is: gallery, area: Parkes, at: [-35.3003, 149.1364], fame: 5, minutes: 130, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Two hundred painted burial poles", about: "The largest collection of First Nations art hangs near Pollock's Blue Poles." }
  - { name: National Museum of Australia, is: museum, area: Acton, at: [-35.2930, 149.1208], fame: 4, minutes: 110, tags: [history, architecture], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "A racehorse's heart and the first Holden", about: "The continent's story in a deliberately knotted building." }
  - { name: Questacon, is: museum, area: Parkes, at: [-35.2985, 149.1313], fame: 4, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "09:00-17:00", kids: great, book: advised,
      why: "Caged lightning and an earthquake lab", about: "Hands-on galleries spiral down a central ramp." }
  - { name: Mount Ainslie Lookout, is: viewpoint, area: Ainslie, at: [-35.2700, 149.1583], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The whole plan lined up below", about: "The Griffins drew the city's main axis from this summit." }
  - { name: Old Parliament House, aka: [Museum of Australian Democracy], is: museum, area: Parkes, at: [-35.3022, 149.1298], fame: 4, minutes: 85, tags: [history], setting: indoor, price: 0, hours: "09:00-17:00", kids: great,
      why: "Offices left as they were in 1988", about: "The Aboriginal Tent Embassy, begun in 1972, faces its steps." }
  - { name: National Portrait Gallery, is: gallery, area: Parkes, at: [-35.3000, 149.1338], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "From Captain Cook to Nick Cave", about: "A small, daylit gallery next to the High Court." }
  - { name: Australian National Botanic Gardens, is: garden, area: Acton, at: [-35.2785, 149.1100], fame: 3, minutes: 85, tags: [nature], setting: outdoor, price: 0, hours: "08:30-17:00",
      why: "A misted gully and a red desert", about: "Only native plants are grown here." }
  - { name: Lake Burley Griffin shore, aka: [Commonwealth Park], is: park, area: Civic, at: [-35.2900, 149.1320], fame: 3, minutes: 65, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The bridge-to-bridge walk", about: "A million bulbs flower here for Floriade in spring." }
  - { name: Old Bus Depot Markets, is: market, area: Parkes, at: [-35.3120, 149.1440], fame: 3, minutes: 65, tags: [shopping, food], setting: indoor, price: 0, hours: "Su 09:30-14:30; Dec 24-Jan 15 off", best: morning,
      why: "Sunday crafts and regional food", about: "Glass blowers work in the power station next door." }
  - { name: Lonsdale Street, is: nightlife, area: Civic, at: [-35.2735, 149.1328], fame: 2, minutes: 70, tags: [nightlife, food], setting: mixed, price: 0, hours: "16:00-23:30", best: evening, kids: dull,
      why: "Breweries where car yards used to be", about: "Braddon's main street is the liveliest in town." }
eateries:
  - { name: BentSpoke Brewing Co, area: Civic, at: [-35.2730, 149.1320], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:30-22:00", why: "Burgers and a long row of house taps" }
  - { name: Italian and Sons, area: Civic, at: [-35.2752, 149.1325], cuisine: [italian], price: 3, serves: [dinner], hours: "Tu-Sa 18:00-22:00", book: advised, why: "Wood-oven cooking that ministers favour" }
  - { name: Silo Bakery, area: Parkes, at: [-35.3152, 149.1403], cuisine: [bakery], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "Tu-Sa 07:00-14:30", why: "Tarts and sourdough in Kingston" }
  - { name: Bookplate, area: Parkes, at: [-35.2965, 149.1298], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-15:00", why: "Lunch under the library's stained glass" }
