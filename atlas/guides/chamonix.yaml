name: Chamonix
aka: [Chamonix-Mont-Blanc, Mont Blanc]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [45.9237, 6.8694]
categories: [adventure]
rhythm: nature
tagline: Lifts and glaciers under Mont Blanc
expect: "Chamonix is a busy mountaineering town in a deep valley, where lifts carry anyone to places that once took days to reach. They are expensive, stop in wind and mostly close for some weeks in May and November, so check the webcams each morning. High paths hold snow until late June."
highlights: [The Aiguille du Midi at 3842 metres, The red train to the Mer de Glace, Peaks mirrored in Lac Blanc]
bestMonths: [2, 3, 6, 7, 8, 9]
nights: [3, 5]
climate:
  highC: [3, 5, 10, 14, 18, 22, 24, 23, 19, 15, 8, 3]
  lowC: [-7, -6, -3, 1, 5, 8, 10, 10, 6, 3, -2, -6]
  rainDays: [10, 8, 9, 9, 13, 13, 12, 12, 10, 10, 10, 11]
transport: { mode: bus, kmh: 25, accessMinutes: 14, advice: "Buses and the hourly Mont-Blanc Express train run the length of the valley. Ask your host about the guest card, and compare a lift pass with single fares." }
areas:
  - { name: Chamonix centre, at: [45.9237, 6.8694], stay: true, about: "Grand hotels and gear shops on the milky Arve." }
  - { name: Les Praz, at: [45.9410, 6.8860], about: "A quieter hamlet just up the valley." }
  - { name: Lower valley, aka: [Les Houches, Les Bossons], at: [45.9030, 6.8300], about: "Villages below the Bossons glacier." }
hubs:
  - { name: Geneva Airport, is: airport, code: GVA, at: [46.2305, 6.1090], by: bus, minutes: 100, how: "Book a coach or shared minibus, which is much quicker than the train." }
  - { name: Chamonix-Mont-Blanc station, is: station, at: [45.9228, 6.8738], by: walk, minutes: 6, how: "Narrow-gauge trains come from Saint-Gervais and from Martigny." }
dishes:
  - { name: fondue savoyarde, for: meal, about: "Beaufort and other cheeses melted in white wine." }
  - { name: croûte au fromage, for: meal, about: "Wine-soaked bread baked with cheese, a hut staple." }
  - { name: bilberry tart, for: snack, diets: [vegetarian], about: "The usual reward at a trailside chalet." }
sights:
  - { name: Aiguille du Midi cable car, is: ride, area: Chamonix centre, at: [45.9185, 6.8700], fame: 5, minutes: 210, tags: [views, adventure], setting: mixed, price: 4, hours: "09:00-16:00; Jun-Aug 07:00-17:00; Nov 2-Dec 18 off", best: morning, daylight: true, effort: moderate, book: advised,
      why: "Twenty minutes to the high Alps", about: "Terraces and a glass box face Mont Blanc, in air that is thin and often freezing.", tip: "Children under three are not carried, and it is not advised under five." }
  - { name: Montenvers train and Mer de Glace, is: ride, area: Chamonix centre, at: [45.9226, 6.8755], fame: 5, minutes: 190, tags: [nature, science], setting: mixed, price: 3, hours: "10:00-16:00; Jun-Aug 08:30-17:00; Nov off", kids: great, effort: moderate,
      why: "A cave cut into a shrinking glacier", about: "A rack railway of 1908, a gondola and then stairs lead down to the ice." }
  - { name: Brévent cable car, is: viewpoint, area: Chamonix centre, at: [45.9240, 6.8632], fame: 4, minutes: 130, tags: [views], setting: outdoor, price: 3, hours: "Dec 20-Apr 10,Jun 15-Sep 10 09:00-16:00",
      why: "The best view of Mont Blanc itself", about: "Two stages climb the sunny side of the valley to 2,525 metres." }
  - { name: Lac Blanc hike, is: hike, area: Les Praz, at: [45.9425, 6.8868], fame: 4, minutes: 300, tags: [nature, views], setting: outdoor, price: 2, hours: "Jul-Sep 12 08:30-16:30", effort: hard, best: morning,
      why: "A tarn facing the whole range", about: "From the top of the Flégère gondola a rocky path climbs 500 metres." }
  - { name: Chamonix town centre, aka: [Place Balmat], is: quarter, area: Chamonix centre, at: [45.9233, 6.8695], fame: 3, minutes: 50, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A bronze guide pointing to the summit", about: "Belle époque palaces recall the resort that held the first Winter Olympics." }
  - { name: Merlet animal park, aka: [Parc de Merlet], is: zoo, area: Lower valley, at: [45.9095, 6.8200], fame: 3, minutes: 130, tags: [animals, views], setting: outdoor, price: 2, hours: "May-Sep We-Su 10:00-18:00", kids: great, effort: moderate,
      why: "Ibex and marmots without cages", about: "Paths cross a high pasture reached by car or summer shuttle and a short climb." }
  - { name: Bossons Glacier chairlift, is: ride, area: Lower valley, at: [45.9020, 6.8395], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 2, hours: "Jun 20-Sep 5 09:30-17:00",
      why: "An icefall above the forest", about: "A chalet at the top shows wreckage that the glacier has given up." }
  - { name: Crystal Museum, aka: [Musée des Cristaux], is: museum, area: Chamonix centre, at: [45.9243, 6.8665], fame: 2, minutes: 50, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 14:00-18:00",
      why: "Smoky quartz and pink fluorite", about: "Local crystal hunters prised most of these from the granite above." }
  - { name: Lac des Gaillands, is: nature, area: Chamonix centre, at: [45.9140, 6.8500], fame: 2, minutes: 50, tags: [nature, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Watch climbers over a picnic", about: "A pond with a mock ruin lies under the valley's practice crag." }
  - { name: Alpine coaster, aka: [Les Planards], is: activity, area: Chamonix centre, at: [45.9240, 6.8785], fame: 2, minutes: 45, tags: [adventure], setting: outdoor, price: 1, hours: "Dec 20-Mar 14:00-17:00; Jul-Aug 10:30-18:00", kids: great,
      why: "A toboggan on rails", about: "Two-seat sledges run for 1,300 metres beside the nursery slopes." }
  - { name: QC Terme spa, is: spa, area: Chamonix centre, at: [45.9315, 6.8765], fame: 3, minutes: 170, tags: [wellness], setting: mixed, price: 4, hours: "10:00-21:00", kids: no, book: advised,
      why: "A warm pool for a cloudy day", about: "Saunas and outdoor baths look up at the glaciers." }
  - { name: Les Praz chapel and river walk, aka: [Paradis des Praz], is: nature, area: Les Praz, at: [45.9415, 6.8865], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A level stroll below the Drus", about: "Forest tracks lead from a stone chapel to shallow streams." }
eateries:
  - { name: La Calèche, area: Chamonix centre, at: [45.9230, 6.8688], cuisine: [savoyard], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:00,19:00-22:00; Nov off", book: advised,
      why: "Fondue among old skis and cowbells" }
  - { name: Poco Loco, area: Chamonix centre, at: [45.9227, 6.8686], cuisine: [burgers], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00",
      why: "Big burgers in a corridor" }
  - { name: La Maison Carrier, area: Chamonix centre, at: [45.9252, 6.8745], cuisine: [savoyard], price: 3, serves: [lunch, dinner], hours: "We-Su 12:00-14:00,19:00-21:30; Nov-Dec 10 off", book: advised,
      why: "Farmhouse cooking and a table of tarts" }
  - { name: Micro Brasserie de Chamonix, aka: [MBC], area: Chamonix centre, at: [45.9275, 6.8760], cuisine: [pub], price: 2, serves: [dinner, drinks], diets: [vegetarian], hours: "16:00-23:00",
      why: "House beer and nachos after the hill" }
