name: Apia
aka: [Samoa, Upolu]
depth: short
country: WS
region: oceania
timeZone: Pacific/Apia
at: [-13.8330, -171.7640]
categories: [beach, hidden-gems]
rhythm: beach
tagline: Swimming holes and Sunday hymns
expect: >-
  Samoa's low-key capital has no beach of its own, but the waterfalls and sands of Upolu are within a ninety-minute drive.
  Land belongs to villages, so carry small notes for entry fees and cover up away from the water. Almost everything stops on Sunday, and loose dogs are a nuisance.
highlights: [The ladder into To Sua, Stevenson's house at Vailima, A thatched hut on Lalomanu Beach]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [3, 5]
climate:
  highC: [31, 31, 31, 31, 30, 30, 30, 30, 30, 30, 30, 31]
  lowC: [24, 24, 24, 24, 24, 23, 23, 23, 23, 23, 24, 24]
  rainDays: [19, 18, 17, 15, 13, 11, 9, 9, 11, 14, 16, 18]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 32
  accessMinutes: 7
  advice: "Drive on the left, slowly, with a local permit from the hire firm. Town taxis are cheap but unmetered, and the wooden buses keep no timetable."
  links: [[Town, South-east coast, car, 85], [Vailima, South-east coast, car, 75], [Town, North-east coast, car, 45], [North-east coast, South-east coast, car, 50]]
areas:
  - { name: Town, at: [-13.8330, -171.7650], stay: true, about: "Beach Road and the harbour." }
  - { name: Vailima, at: [-13.8800, -171.7700], about: "Cooler hills on the Cross Island Road." }
  - { name: South-east coast, at: [-14.0430, -171.5200], about: "Villages between high cliffs and the lagoon." }
  - { name: North-east coast, at: [-13.8730, -171.5970], about: "Surf and village churches on the road to Le Mafa Pass." }
hubs:
  - { name: Faleolo Airport, is: airport, code: APW, at: [-13.8320, -171.9980], by: taxi, minutes: 50, how: "Shuttles and taxis follow the coast through a string of villages." }
dishes:
  - { name: palusami, for: meal, about: "Coconut cream baked inside taro leaves on hot stones." }
  - { name: oka, for: meal, about: "Cubes of raw fish in coconut cream and citrus." }
  - { name: koko Samoa, for: drink, diets: [vegetarian, vegan], about: "Roasted cacao pounded and brewed, grit and all." }
sights:
  - { name: To Sua Ocean Trench, is: nature, area: South-east coast, at: [-14.0440, -171.5625], fame: 5, minutes: 110, tags: [nature, adventure], setting: outdoor, price: 1, hours: "Mo-Sa 08:30-17:00; Su 12:30-17:00", effort: moderate,
      why: "A tidal pool down a long ladder", about: "The sea enters this fern-lined hole through a lava tube, so hold the rope when it surges." }
  - { name: Robert Louis Stevenson Museum, aka: [Villa Vailima], is: museum, area: Vailima, at: [-13.8655, -171.7630], fame: 5, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00; Sa 09:00-12:00",
      why: "A Scottish fireplace in the tropics", about: "The writer spent his last four years here, and guides sing his Requiem." }
  - { name: Lalomanu Beach, is: beach, area: South-east coast, at: [-14.0455, -171.4470], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 1, hours: "08:00-18:00", kids: great,
      why: "White sand facing Nu'utele island", about: "Families rent open huts by the day; ask them where the current runs." }
  - { name: Immaculate Conception Cathedral, is: church, area: Town, at: [-13.8335, -171.7645], fame: 4, minutes: 30, tags: [religion, art], setting: indoor, price: 0, hours: "07:00-17:00", everyDay: true,
      why: "Samoan chiefs painted round the dome", about: "The timber ceiling is patterned like bark cloth." }
  - { name: Samoa Cultural Village, is: show, area: Town, at: [-13.8320, -171.7650], fame: 4, minutes: 130, tags: [local-life, music, food], setting: mixed, price: 1, hours: "Tu,Th 10:15-12:40", kids: great,
      why: "Earth-oven cooking and tapped tattoos", about: "Confirm the week's sessions at the tourist office next door." }
  - { name: Palolo Deep Marine Reserve, is: nature, area: Town, at: [-13.8265, -171.7560], fame: 3, minutes: 90, tags: [animals], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "A blue hole just past the wharf", about: "The swim out over shallow coral is possible only near high tide." }
  - { name: Fugalei Market, is: market, area: Town, at: [-13.8365, -171.7725], fame: 3, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:00-16:00", best: morning,
      why: "Taro by the palm-leaf basket", about: "Growers also sell drinking coconuts and lumps of cacao." }
  - { name: Mount Vaea walk, is: hike, area: Vailima, at: [-13.8660, -171.7650], fame: 3, minutes: 100, tags: [views, nature], setting: outdoor, price: 0, hours: "Mo-Sa 07:00-16:00", effort: hard, best: morning,
      why: "Up through forest to Stevenson's tomb", about: "Mourners cut the steep track overnight to carry his coffin." }
  - { name: Papapapaitai Falls, is: viewpoint, area: Vailima, at: [-13.9490, -171.7780], fame: 3, minutes: 15, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A 100-metre drop seen from a lay-by", about: "Cloud often fills the gorge by afternoon." }
  - { name: Piula Cave Pool, is: nature, area: North-east coast, at: [-13.8730, -171.5970], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "Mo-Sa 08:00-16:00", kids: great,
      why: "A cold spring beneath a chapel", about: "It lies in the grounds of a Methodist college 26 km east of town." }
  - { name: Bahá'í House of Worship, is: temple, area: Vailima, at: [-13.9025, -171.7762], fame: 2, minutes: 30, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "A nine-sided dome in cool gardens", about: "Anyone may sit inside, and there is unaccompanied singing on Sundays." }
eateries:
  - { name: Paddles, area: Town, at: [-13.8295, -171.7590], cuisine: [italian, samoan], price: 3, serves: [dinner], hours: "Mo-Sa 17:00-22:00", book: advised, why: "Oka and lasagne from one family" }
  - { name: Giordano's, area: Town, at: [-13.8480, -171.7610], cuisine: [pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "Tu-Su 17:00-21:00", why: "Wood-fired pizza in a back garden" }
  - { name: Amanaki Restaurant, area: Town, at: [-13.8275, -171.7745], cuisine: [samoan, international], price: 2, serves: [lunch, dinner], hours: "11:30-21:00", why: "Sashimi and chips by the sea wall" }
  - { name: Taufua Beach Fales, area: South-east coast, at: [-14.0455, -171.4480], cuisine: [samoan], price: 2, serves: [lunch], hours: "12:00-15:00", why: "Fried fish on a deck over the sand" }
