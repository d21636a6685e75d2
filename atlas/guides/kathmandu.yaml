name: Kathmandu
aka: [Katmandu, Kathmandu Valley]
depth: short
country: NP
region: asia
timeZone: Asia/Kathmandu
at: [27.7150, 85.3110]
categories: [city, adventure]
tagline: Three royal squares in one valley
expect: "Brick pagodas and roadside shrines are in daily use across what were once three rival kingdoms. Most monuments that fell in the 2015 earthquake stand again. Dust and traffic are tiring, spring air is badly polluted, and political protests can close the streets at short notice."
highlights: [Circling Boudhanath at dusk, Bronze gods in Patan, The steps up to Swayambhunath]
bestMonths: [3, 4, 10, 11]
nights: [3, 4]
climate:
  highC: [19, 22, 26, 28, 29, 29, 28, 29, 28, 27, 23, 20]
  lowC: [2, 5, 9, 12, 16, 19, 20, 20, 19, 14, 8, 4]
  rainDays: [1, 2, 3, 6, 11, 16, 22, 21, 14, 4, 1, 1]
transport: { mode: taxi, kmh: 15, accessMinutes: 7, advice: "Agree taxi fares first, or use Pathao or inDrive. The old town between Thamel and Durbar Square is quickest on foot.", links: [[Thamel, Bhaktapur, taxi, 55]] }
areas:
  - { name: Thamel, at: [27.7150, 85.3110], stay: true, about: "Guesthouses, bars and trekking shops." }
  - { name: Old town, at: [27.7055, 85.3090], about: "Bazaar lanes and hidden courtyards." }
  - { name: Swayambhu, at: [27.7149, 85.2904], about: "A wooded hill west of the river." }
  - { name: Boudha, at: [27.7170, 85.3560], stay: true, about: "The Tibetan quarter, near the airport." }
  - { name: Patan, aka: [Lalitpur], at: [27.6730, 85.3230], stay: true, about: "The metalworkers' city over the Bagmati." }
  - { name: Bhaktapur, at: [27.6720, 85.4285], about: "The best preserved of the three capitals." }
hubs:
  - { name: Tribhuvan Airport, is: airport, code: KTM, at: [27.6990, 85.3565], by: taxi, minutes: 35, how: "There is a fixed-price taxi desk at the exit." }
dishes:
  - { name: momos, for: snack, about: "Steamed dumplings with a tomato and sesame dip." }
  - { name: dal bhat, for: meal, diets: [vegetarian], about: "Rice, lentils, greens and pickle, with seconds included." }
  - { name: juju dhau, for: snack, diets: [vegetarian], about: "Bhaktapur's thick, sweet buffalo yoghurt." }
sights:
  - { name: Boudhanath, aka: [Boudha Stupa], is: temple, area: Boudha, at: [27.7215, 85.3620], fame: 5, minutes: 80, tags: [religion, local-life], setting: outdoor, price: 1, hours: "05:30-20:00", best: sunset,
      why: "Join the clockwise crowd", about: "Tibetan monasteries ring a huge white dome hung with prayer flags." }
  - { name: Swayambhunath, aka: [Monkey Temple], is: temple, area: Swayambhu, at: [27.7149, 85.2904], fame: 5, minutes: 90, tags: [religion, views], setting: outdoor, price: 1, hours: "06:00-19:00", best: morning, effort: moderate, kids: great,
      why: "Painted eyes above the valley", about: "A steep stair patrolled by macaques leads to the stupa; taxis can reach the back." }
  - { name: Kathmandu Durbar Square, is: square, area: Old town, at: [27.7043, 85.3070], fame: 5, minutes: 110, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-19:00",
      why: "Pagodas and a living goddess", about: "The child Kumari sometimes shows herself at a window near the old palace." }
  - { name: Pashupatinath, aka: [Pashupatinath Temple], is: temple, area: Boudha, at: [27.7105, 85.3488], fame: 4, minutes: 90, tags: [religion], setting: outdoor, price: 1, hours: "06:00-19:30", kids: dull,
      why: "Nepal's holiest Hindu riverbank", about: "Non-Hindus see the temple and its open cremations from the opposite terraces." }
  - { name: Patan Durbar Square, is: square, area: Patan, at: [27.6730, 85.3250], fame: 4, minutes: 60, tags: [architecture, history], setting: outdoor, price: 1, hours: "07:00-19:00",
      why: "The densest row of Newar temples", about: "A stone shrine to Krishna faces the Malla kings' palace." }
  - { name: Bhaktapur Durbar Square, is: quarter, area: Bhaktapur, at: [27.6721, 85.4283], fame: 4, minutes: 180, tags: [architecture, history, local-life], setting: outdoor, price: 2, hours: "07:00-18:00",
      why: "A brick town of potters and carvers", about: "One ticket covers the old centre, including the five-roofed Nyatapola temple." }
  - { name: Patan Museum, is: museum, area: Patan, at: [27.6734, 85.3253], fame: 3, minutes: 75, tags: [art, religion], setting: indoor, price: 1, hours: "10:30-16:30",
      why: "Learn to tell the gods apart", about: "Gilt bronzes are clearly explained in a restored palace wing." }
  - { name: Golden Temple, aka: [Hiranya Varna Mahavihar], is: temple, area: Patan, at: [27.6752, 85.3246], fame: 3, minutes: 25, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-17:30",
      why: "A courtyard plated in brass", about: "The head priest of this Buddhist monastery is a young boy." }
  - { name: Asan bazaar, aka: [Asan Tole], is: market, area: Old town, at: [27.7075, 85.3122], fame: 3, minutes: 45, tags: [local-life, food], setting: outdoor, price: 0, hours: "07:00-19:30", best: morning,
      why: "Six market streets meet at a shrine", about: "Vegetables and copper pots are traded on the old road to Tibet." }
  - { name: Garden of Dreams, is: garden, area: Thamel, at: [27.7141, 85.3145], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great,
      why: "Quiet lawns behind a high wall", about: "A field marshal laid out its Edwardian pavilions in the 1920s." }
  - { name: Narayanhiti Palace, is: museum, area: Thamel, at: [27.7150, 85.3180], fame: 2, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Th-Mo 11:00-15:00", kids: dull,
      why: "The last kings' 1970s state rooms", about: "The site of the royal massacre of 2001 is marked in the grounds." }
  - { name: Thamel after dark, is: nightlife, area: Thamel, at: [27.7152, 85.3103], fame: 3, minutes: 75, tags: [nightlife, shopping], setting: mixed, price: 0, hours: "17:00-23:00", best: evening,
      why: "Cover bands and map shops", about: "Trekkers fill the upstairs bars on their first and last nights." }
eateries:
  - { name: Fire and Ice, area: Thamel, at: [27.7140, 85.3135], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:00", kids: great,
      why: "The pizza that climbers come down for" }
  - { name: Yangling, area: Thamel, at: [27.7150, 85.3075], cuisine: [tibetan], price: 1, serves: [lunch, dinner], hours: "Su-Fr 12:00-21:00",
      why: "Family-made momos and noodle soup" }
  - { name: Krishnarpan, area: Boudha, at: [27.7050, 85.3428], cuisine: [nepali], price: 4, serves: [dinner], diets: [vegetarian], hours: "18:00-22:00", book: required, kids: dull,
      why: "Six courses or more at Dwarika's" }
  - { name: Honacha, area: Patan, at: [27.6738, 85.3248], cuisine: [newari], price: 1, serves: [lunch, snack], hours: "11:00-19:00",
      why: "Lentil cakes off one smoky griddle" }
  - { name: OR2K, area: Thamel, at: [27.7145, 85.3110], cuisine: [middle-eastern], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "09:00-22:00",
      why: "Mezze on floor cushions" }
