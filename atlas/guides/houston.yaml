name: Houston
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [29.7400, -95.3850]
categories: [city]
tagline: Moon rockets and oil-funded art
expect: "Houston sprawls without zoning across a flat, humid plain, and looks unpromising from its motorways. It has outstanding museums and food from one of the most mixed populations in America. A car is close to essential, and June to September is sweltering, with a risk of floods and hurricanes."
highlights: [Apollo's Mission Control, The Menil and the Rothko Chapel, Fajitas on Navigation Boulevard]
bestMonths: [2, 3, 4, 10, 11]
nights: [2, 3]
climate:
  highC: [18, 20, 23, 27, 30, 33, 35, 35, 32, 28, 23, 19]
  lowC: [7, 9, 12, 16, 20, 23, 24, 24, 22, 16, 11, 8]
  rainDays: [7, 6, 6, 5, 6, 8, 8, 7, 7, 6, 6, 7]
closingDays: Dec 25 off
transport: { mode: car, kmh: 32, accessMinutes: 8, advice: "The Red Line tram links downtown with the museums. For anything else, drive or use a ride app outside rush hour.", links: [[Montrose, Clear Lake, car, 45], [Museum District, Clear Lake, car, 45], [Downtown, Clear Lake, car, 40], [Uptown, Clear Lake, car, 50]] }
areas:
  - { name: Montrose, at: [29.7420, -95.3950], stay: true, about: "Bungalows, galleries and restaurants under oaks." }
  - { name: Museum District, at: [29.7220, -95.3890], stay: true, about: "The walkable blocks by Hermann Park." }
  - { name: Downtown, at: [29.7610, -95.3670], about: "Towers on Buffalo Bayou." }
  - { name: Uptown, at: [29.7370, -95.4610], about: "A second skyline round the Galleria mall." }
  - { name: Clear Lake, at: [29.5520, -95.0980], about: "NASA's suburb, towards Galveston." }
hubs:
  - { name: George Bush Intercontinental Airport, is: airport, code: IAH, at: [29.9870, -95.3410], by: taxi, minutes: 45, how: "Allow an extra half hour in peak traffic." }
  - { name: Hobby Airport, is: airport, code: HOU, at: [29.6545, -95.2770], by: taxi, minutes: 30, how: "The smaller airport is a short run up Interstate 45." }
dishes:
  - { name: fajitas, for: meal, about: "Sizzling skirt steak with fresh flour tortillas." }
  - { name: Viet-Cajun crawfish, for: meal, about: "Boiled in spring, then tossed in garlic butter and lemongrass." }
  - { name: kolaches, for: snack, about: "Czech buns filled with fruit or sausage." }
sights:
  - { name: Space Center Houston, is: museum, area: Clear Lake, at: [29.5519, -95.0981], fame: 5, minutes: 300, tags: [science, history], setting: mixed, price: 3, hours: "10:00-17:00", kids: great, book: advised,
      why: "A Saturn V and a moon rock to touch", about: "Trams go into the working Johnson Space Center.", tip: "The Mission Control tour costs extra and sells out well ahead." }
  - { name: Museum of Fine Arts Houston, aka: [MFAH], is: gallery, area: Museum District, at: [29.7256, -95.3905], fame: 5, minutes: 170, tags: [art], setting: indoor, price: 2, hours: "We-Sa 11:00-17:00; Su 12:30-18:00",
      why: "Three buildings joined by light tunnels", about: "Latin American modernism and African gold stand out." }
  - { name: Menil Collection, is: gallery, area: Montrose, at: [29.7373, -95.3985], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 0, hours: "We-Su 11:00-19:00",
      why: "Magrittes in filtered daylight", about: "Cy Twombly has a pavilion to himself across the street." }
  - { name: Houston Museum of Natural Science, is: museum, area: Museum District, at: [29.7221, -95.3896], fame: 4, minutes: 160, tags: [science], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Skeletons posed in mid-chase", about: "A glass cone of live butterflies is ticketed separately." }
  - { name: Rothko Chapel, is: gallery, area: Montrose, at: [29.7376, -95.3962], fame: 4, minutes: 30, tags: [art, religion], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Fourteen near-black canvases", about: "The silent octagon belongs to no one faith." }
  - { name: Houston Zoo, is: zoo, area: Museum District, at: [29.7155, -95.3903], fame: 3, minutes: 180, tags: [animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, book: required,
      why: "Elephants and a Galápagos walk", about: "Tickets are sold online only." }
  - { name: Hermann Park, is: park, area: Museum District, at: [29.7195, -95.3905], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "A little train and a spiral hill", about: "Its open-air theatre puts on free shows for much of the year." }
  - { name: Buffalo Bayou Park, is: park, area: Downtown, at: [29.7617, -95.3790], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-22:00", best: sunset, everyDay: true,
      why: "Towers rising over a slow brown river", about: "Bats emerge from the Waugh Drive bridge on warm nights." }
  - { name: Buffalo Bayou Cistern, is: landmark, area: Downtown, at: [29.7625, -95.3762], fame: 3, minutes: 40, tags: [architecture], setting: indoor, price: 2, hours: "We-Su 10:00-17:00", book: advised, kids: dull,
      why: "A seventeen-second echo", about: "The disused reservoir of 1926 has 221 columns." }
  - { name: Waterwall, aka: [Gerald D. Hines Waterwall Park], is: landmark, area: Uptown, at: [29.7346, -95.4612], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "10:00-20:00",
      why: "Stand inside a curved waterfall", about: "The spray is welcome on most days of the year." }
  - { name: POST Houston, is: viewpoint, area: Downtown, at: [29.7660, -95.3645], fame: 2, minutes: 60, tags: [views, food], setting: mixed, price: 0, hours: "11:00-21:00", best: evening,
      why: "A roof park on the old sorting office", about: "Twisting stairs rise from a neon food hall." }
  - { name: Holocaust Museum Houston, is: museum, area: Museum District, at: [29.7252, -95.3857], fame: 2, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00", kids: dull,
      why: "Told by survivors who settled here", about: "A railway wagon stands beside a Danish fishing boat." }
eateries:
  - { name: The Original Ninfa's, area: Downtown, at: [29.7568, -95.3425], cuisine: [tex-mex], price: 3, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "The kitchen that made fajitas famous" }
  - { name: Hugo's, area: Montrose, at: [29.7430, -95.3995], cuisine: [mexican], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 11:30-21:00", book: advised,
      why: "Moles and churros on Westheimer" }
  - { name: The Breakfast Klub, area: Montrose, at: [29.7385, -95.3805], cuisine: [southern], price: 2, serves: [breakfast, lunch], hours: "08:00-14:00",
      why: "Wings and waffles, after a queue" }
  - { name: Goode Co. Barbeque, area: Montrose, at: [29.7275, -95.4183], cuisine: [barbecue], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", kids: great,
      why: "Mesquite brisket and pecan pie on Kirby" }
