name: Sedona
depth: short
country: US
region: north-america
timeZone: America/Phoenix
at: [34.8697, -111.7610]
categories: [adventure]
rhythm: nature
tagline: Red buttes and crystal shops
expect: "Trails start from nearly every side street in this resort town among sandstone towers. Spas, galleries and believers in energy vortexes fill the gaps. Two roads carry all the traffic and trailhead car parks are full by eight in spring and autumn; in summer, finish walking by ten."
highlights: [The scramble up Cathedral Rock, A chapel wedged in the cliff, Sunset from Airport Mesa]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 4]
climate:
  highC: [14, 16, 19, 23, 29, 34, 36, 34, 31, 26, 19, 14]
  lowC: [0, 2, 4, 7, 12, 16, 20, 19, 16, 9, 4, 0]
  rainDays: [4, 5, 4, 2, 2, 1, 6, 7, 4, 3, 3, 4]
closingDays: Dec 25 off
transport: { mode: car, kmh: 34, accessMinutes: 9, advice: "You need a car, and a Red Rock Pass to park at most trails. From Thursday to Sunday a free shuttle is the only way to the Cathedral Rock trailhead.", links: [[West Sedona, Highway 179, car, 25]] }
areas:
  - { name: Uptown, at: [34.8680, -111.7615], stay: true, about: "Shops and hotels above Oak Creek." }
  - { name: West Sedona, at: [34.8630, -111.8050], stay: true, about: "The everyday town and the canyons behind it." }
  - { name: Highway 179, at: [34.8150, -111.7720], about: "The road south between the famous rocks." }
  - { name: Oak Creek Canyon, at: [34.9650, -111.7500], about: "A wooded gorge towards Flagstaff." }
hubs:
  - { name: Phoenix Sky Harbor Airport, is: airport, code: PHX, at: [33.4355, -112.0000], by: car, minutes: 125, how: "Leave Interstate 17 at Highway 179." }
dishes:
  - { name: cactus fries, for: snack, diets: [vegetarian], about: "Strips of prickly pear pad in batter." }
  - { name: elote, for: snack, diets: [vegetarian], about: "Charred corn with lime, chilli and cheese." }
  - { name: Verde Valley wine, for: drink, about: "Reds grown a few miles down the creek." }
sights:
  - { name: Cathedral Rock, is: hike, area: Highway 179, at: [34.8252, -111.7885], fame: 5, minutes: 120, tags: [views, adventure], setting: outdoor, price: 1, hours: "24/7", effort: hard, best: morning,
      why: "Hands and feet to a notch in the spires", about: "The route is short, exposed and unsafe when wet." }
  - { name: Chapel of the Holy Cross, is: church, area: Highway 179, at: [34.8320, -111.7668], fame: 5, minutes: 40, tags: [architecture, views], setting: mixed, price: 0, hours: "09:00-17:00; Dec 25 off",
      why: "A concrete cross driven into red rock", about: "A sculptor commissioned it, and it was finished in 1956." }
  - { name: Devil's Bridge, is: hike, area: West Sedona, at: [34.9015, -111.8270], fame: 5, minutes: 180, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, best: morning,
      why: "Walk out on a natural arch", about: "Start from the Mescal trailhead and expect a queue at the top." }
  - { name: Bell Rock, is: hike, area: Highway 179, at: [34.8057, -111.7665], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 1, hours: "24/7", kids: great,
      why: "Smooth ledges, as high as you like", about: "A broad path skirts the base." }
  - { name: Airport Mesa overlook, is: viewpoint, area: West Sedona, at: [34.8533, -111.7897], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 1, everyDay: true, daylight: true, hours: "06:00-21:00", best: sunset,
      why: "The panorama with no climb", about: "Coffee Pot Rock and Thunder Mountain stand opposite." }
  - { name: Broken Arrow jeep tour, is: ride, area: Uptown, at: [34.8692, -111.7610], fame: 4, minutes: 130, tags: [adventure], setting: outdoor, price: 4, hours: "08:00-17:00", book: required, kids: great,
      why: "Pink jeeps nose down rock stairs", about: "It is too rough for bad backs or pregnancy." }
  - { name: Tlaquepaque, is: shop, area: Uptown, at: [34.8620, -111.7635], fame: 4, minutes: 70, tags: [art, shopping], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "Galleries built round old sycamores", about: "The mock Mexican village dates from the 1970s." }
  - { name: Slide Rock State Park, is: nature, area: Oak Creek Canyon, at: [34.9437, -111.7527], fame: 4, minutes: 130, tags: [nature, adventure], setting: outdoor, price: 2, hours: "09:00-16:00", kids: great,
      why: "A chute worn by a very cold creek", about: "Wear old shorts and shoes that grip." }
  - { name: West Fork Trail, is: hike, area: Oak Creek Canyon, at: [34.9905, -111.7430], fame: 4, minutes: 190, tags: [nature], setting: outdoor, price: 2, hours: "08:00-17:00", effort: moderate,
      why: "Thirteen stream crossings in the shade", about: "Maples colour in the second half of October." }
  - { name: Crescent Moon Ranch, aka: [Red Rock Crossing], is: park, area: West Sedona, at: [34.8260, -111.8075], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 2, hours: "08:00-17:00", best: afternoon,
      why: "The spires reflected in Oak Creek", about: "Picnic lawns surround an old water wheel." }
  - { name: Amitabha Stupa, is: temple, area: West Sedona, at: [34.8765, -111.8075], fame: 2, minutes: 35, tags: [religion, wellness], setting: outdoor, price: 0, everyDay: true, hours: "07:30-17:00",
      why: "Prayer flags among junipers", about: "Visitors circle the Tibetan shrine three times." }
  - { name: Sedona Heritage Museum, is: museum, area: Uptown, at: [34.8780, -111.7612], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "11:00-15:00",
      why: "Apple growers and Western film sets", about: "It occupies the Jordan family's farmhouse." }
eateries:
  - { name: Elote Cafe, area: Uptown, at: [34.8722, -111.7612], cuisine: [mexican], price: 3, serves: [dinner], hours: "Tu-Sa 17:00-21:00", book: required,
      why: "Lamb adobo, booked weeks ahead" }
  - { name: Coffee Pot Restaurant, area: West Sedona, at: [34.8632, -111.7960], cuisine: [diner], price: 1, serves: [breakfast, lunch], hours: "06:30-14:00", kids: great,
      why: "A menu of 101 omelettes" }
  - { name: Hideaway House, area: Uptown, at: [34.8650, -111.7625], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "Pizza on decks above the treetops" }
  - { name: ChocolaTree, area: West Sedona, at: [34.8622, -111.7885], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "11:00-20:00",
      why: "Organic plates in a hammock garden" }
