name: Portland
aka: [Portland Oregon, PDX]
depth: short
country: US
region: north-america
timeZone: America/Los_Angeles
at: [45.5210, -122.6800]
categories: [city]
tagline: Books, food carts and wet green woods
expect: "Oregon's largest city is a set of small high streets on both sides of the Willamette, with real forest on its western hills. People come to eat, drink and browse, free of sales tax. Downtown has empty shops and many rough sleepers, and it drizzles from October to May."
highlights: [Moss and maples in the Japanese Garden, Getting lost in Powell's, Multnomah Falls]
bestMonths: [6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [9, 11, 14, 17, 21, 24, 28, 28, 25, 18, 12, 8]
  lowC: [2, 3, 4, 7, 10, 12, 15, 15, 12, 8, 5, 2]
  rainDays: [15, 13, 14, 13, 10, 6, 2, 2, 5, 10, 15, 16]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 11, advice: "Tap a bank card on buses, streetcars and MAX trains, with a low daily cap. Cycling is easy east of the river.", links: [[Downtown, Columbia Gorge, car, 45], [West Hills, Columbia Gorge, car, 50], [Eastside, Columbia Gorge, car, 40]] }
areas:
  - { name: Downtown, aka: [Pearl District], at: [45.5215, -122.6790], stay: true, about: "Short blocks on the west bank." }
  - { name: West Hills, at: [45.5210, -122.7100], about: "Gardens and forest above the centre." }
  - { name: Eastside, at: [45.5140, -122.6350], stay: true, about: "Bungalow districts with most of the restaurants." }
  - { name: Columbia Gorge, at: [45.5780, -122.1170], about: "Basalt cliffs up the interstate." }
hubs:
  - { name: Portland Airport, is: airport, code: PDX, at: [45.5890, -122.5935], by: tram, minutes: 45, how: "The MAX Red Line starts beside baggage claim." }
  - { name: Union Station, is: station, at: [45.5290, -122.6768], by: tram, minutes: 12, how: "MAX trains run south along Fifth Avenue." }
dishes:
  - { name: marionberry pie, for: snack, about: "Made with Oregon's own blackberry." }
  - { name: Chinook salmon, for: meal, about: "Richest during the spring run." }
  - { name: Willamette pinot noir, for: drink, about: "Light red wine from the valley next door." }
sights:
  - { name: Portland Japanese Garden, is: garden, area: West Hills, at: [45.5188, -122.7075], fame: 5, minutes: 100, tags: [nature, architecture], setting: outdoor, price: 2, hours: "We-Mo 10:00-15:30; Apr-Sep We-Mo 10:00-17:30", effort: moderate,
      why: "Better still in the rain", about: "Ponds and raked gravel lie under tall Douglas firs." }
  - { name: Powell's City of Books, is: shop, area: Downtown, at: [45.5231, -122.6814], fame: 5, minutes: 80, tags: [shopping], setting: indoor, price: 0, hours: "10:00-21:00", kids: great,
      why: "A bookshop that hands out maps", about: "New and used copies share shelves across a whole block." }
  - { name: International Rose Test Garden, is: garden, area: West Hills, at: [45.5191, -122.7055], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "May 15-Oct 07:00-21:00",
      why: "Ten thousand bushes on trial", about: "The terraces are at their peak in June." }
  - { name: Multnomah Falls, is: nature, area: Columbia Gorge, at: [45.5775, -122.1170], fame: 5, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "08:00-18:00", kids: great, book: advised,
      why: "A 189-metre drop with a bridge across", about: "The motorway car park needs a timed permit in summer." }
  - { name: Pittock Mansion, is: museum, area: West Hills, at: [45.5252, -122.7163], fame: 4, minutes: 75, tags: [history, views], setting: mixed, price: 2, hours: "10:00-16:00; Tu 12:00-16:00; Jan 5-Jan 31 off",
      why: "Mount Hood from a press baron's lawn", about: "The house of 1914 is full of early gadgets." }
  - { name: Forest Park, aka: [Lower Macleay Trail], is: hike, area: West Hills, at: [45.5360, -122.7125], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "05:00-22:00", effort: moderate, everyDay: true,
      why: "A fern canyon at the end of a street", about: "Follow Balch Creek up to a mossy stone ruin." }
  - { name: Lan Su Chinese Garden, is: garden, area: Downtown, at: [45.5255, -122.6730], fame: 3, minutes: 60, tags: [nature, architecture], setting: mixed, price: 2, hours: "10:00-16:00",
      why: "A Suzhou scholar's garden in one block", about: "Covered walks lead round a lake to the teahouse." }
  - { name: Portland Art Museum, is: gallery, area: Downtown, at: [45.5162, -122.6835], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "We-Su 10:00-17:00",
      why: "Native carving and Northwest painters", about: "A glass pavilion named for Rothko, who grew up here, joins its halves." }
  - { name: OMSI, aka: [Oregon Museum of Science and Industry], is: museum, area: Eastside, at: [45.5085, -122.6658], fame: 3, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 09:30-17:30", kids: great,
      why: "Experiments, and a submarine outside", about: "The hands-on labs occupy an old power station." }
  - { name: Portland Farmers Market, is: market, area: Downtown, at: [45.5120, -122.6853], fame: 3, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Sa 09:00-14:00", best: morning,
      why: "Berries, hazelnuts and wild mushrooms", about: "It runs all year under the university's elms." }
  - { name: Mount Tabor Park, is: viewpoint, area: Eastside, at: [45.5118, -122.5960], fame: 2, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "05:00-22:00", best: sunset, effort: moderate,
      why: "Picnic on a small dead volcano", about: "The slope above the reservoirs faces downtown." }
  - { name: Hawthorne Boulevard, is: quarter, area: Eastside, at: [45.5120, -122.6255], fame: 3, minutes: 75, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "11:00-23:00", best: evening,
      why: "Vintage shops and beer at the pictures", about: "The Bagdad Theater's neon marks the middle of it." }
eateries:
  - { name: Nong's Khao Man Gai, area: Eastside, at: [45.5223, -122.6594], cuisine: [thai], price: 1, serves: [lunch, dinner], hours: "11:00-20:00", kids: great,
      why: "Chicken and rice that began in a cart" }
  - { name: Jake's Famous Crawfish, area: Downtown, at: [45.5224, -122.6833], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-21:00",
      why: "Salmon in wooden booths since 1892" }
  - { name: Screen Door, area: Eastside, at: [45.5230, -122.6417], cuisine: [southern], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-14:00,17:00-21:00",
      why: "Fried chicken on a sweet-potato waffle" }
  - { name: Kachka, area: Eastside, at: [45.5160, -122.6545], cuisine: [russian], price: 3, serves: [dinner], diets: [vegetarian], hours: "16:00-21:00", book: advised,
      why: "Dumplings and horseradish vodka" }
