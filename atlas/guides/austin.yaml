name: Austin
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [30.2660, -97.7440]
categories: [city]
tagline: Brisket, bats and cold springs
expect: "The Texas capital is a college and music town that has become a technology boomtown. Days go on swimming and queueing for barbecue more than on monuments. Summer sits near 37 degrees for months, and festivals in March and October double room rates."
highlights: [A plunge in Barton Springs, Bats pouring from under a bridge, Two-stepping at the Broken Spoke]
bestMonths: [3, 4, 10, 11]
nights: [2, 3]
climate:
  highC: [17, 19, 23, 27, 31, 34, 36, 37, 33, 28, 22, 18]
  lowC: [5, 8, 11, 15, 19, 23, 24, 24, 21, 16, 10, 6]
  rainDays: [5, 5, 6, 5, 7, 6, 4, 4, 5, 5, 5, 5]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 28, accessMinutes: 7, advice: "Rapid buses 801 and 803 cover the university, downtown and the south. Ride apps and hire bikes do the rest." }
areas:
  - { name: Downtown, at: [30.2680, -97.7420], stay: true, about: "Towers between the Capitol and the lake." }
  - { name: University, at: [30.2830, -97.7360], about: "The campus and state museums." }
  - { name: South Austin, at: [30.2540, -97.7630], stay: true, about: "Motels, parks and dance halls." }
  - { name: West Austin, at: [30.3170, -97.7730], about: "Where the Hill Country begins." }
hubs:
  - { name: Austin-Bergstrom Airport, is: airport, code: AUS, at: [30.2025, -97.6665], by: taxi, minutes: 25, how: "Ride apps collect beyond the car park; bus 20 stops at the kerb." }
dishes:
  - { name: smoked brisket, for: meal, about: "Salt, pepper and half a day over post oak." }
  - { name: breakfast tacos, for: meal, about: "Ask for migas, eggs scrambled with tortilla chips." }
  - { name: queso, for: snack, diets: [vegetarian], about: "A bowl of molten cheese and green chilli." }
sights:
  - { name: Texas State Capitol, is: landmark, area: Downtown, at: [30.2747, -97.7404], fame: 5, minutes: 70, tags: [history, architecture], setting: indoor, price: 0, hours: "09:00-20:00; Jan 1,Dec 24 off",
      why: "Pink granite, taller than Washington's", about: "Free tours visit both chambers and the echoing rotunda." }
  - { name: Barton Springs Pool, is: activity, area: South Austin, at: [30.2640, -97.7710], fame: 5, minutes: 120, tags: [nature, wellness], setting: outdoor, price: 1, hours: "Fr-We 08:00-21:00", kids: great, daylight: true,
      why: "About 20 degrees in any month", about: "The spring-fed pool shuts on Thursdays and for a fortnight in late winter." }
  - { name: South Congress, is: quarter, area: South Austin, at: [30.2495, -97.7497], fame: 4, minutes: 80, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "10:00-20:00",
      why: "Boots, murals and old motel signs", about: "Allens Boots is worth entering just for the smell." }
  - { name: Congress Avenue bats, is: nature, area: Downtown, at: [30.2613, -97.7453], fame: 5, minutes: 60, tags: [animals], setting: outdoor, price: 0, hours: "Mar 20-Aug 19:30-20:45; May-Jul 20:00-21:15; Sep 19:00-20:15; Oct 18:30-19:45", best: sunset, daylight: false, kids: great,
      why: "A million bats leave for dinner", about: "Stand on the east side of the bridge, near its southern end." }
  - { name: Lady Bird Lake trail, is: park, area: Downtown, at: [30.2630, -97.7520], fame: 4, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "05:00-24:00", everyDay: true,
      why: "Turtles and paddleboards under towers", about: "Several bridges let you cut the loop short." }
  - { name: Bullock Texas State History Museum, is: museum, area: University, at: [30.2803, -97.7391], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "A French shipwreck of 1686", about: "Upper floors move on to cattle, oil and space flight." }
  - { name: Blanton Museum of Art, is: gallery, area: University, at: [30.2809, -97.7375], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Ellsworth Kelly's chapel of colour", about: "The main building is strong on Latin American work." }
  - { name: LBJ Presidential Library, is: museum, area: University, at: [30.2858, -97.7292], fame: 3, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "09:00-17:00",
      why: "Hear Johnson bully people by phone", about: "Civil rights and Vietnam get equal weight." }
  - { name: Mount Bonnell, is: viewpoint, area: West Austin, at: [30.3210, -97.7733], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "05:00-22:00", best: sunset, effort: moderate,
      why: "A hundred steps to a river bluff", about: "Mansions and boathouses line the water far below." }
  - { name: Continental Club, is: nightlife, area: South Austin, at: [30.2503, -97.7491], fame: 4, minutes: 100, tags: [music, nightlife], setting: indoor, price: 2, hours: "19:00-01:00", best: evening, kids: no,
      why: "Roots bands in a small red room", about: "It has been open since 1955; bring ID and cash." }
  - { name: Broken Spoke, is: nightlife, area: South Austin, at: [30.2409, -97.7852], fame: 3, minutes: 120, tags: [music, local-life], setting: indoor, price: 2, hours: "We-Sa 19:30-23:30", best: evening, kids: dull,
      why: "Learn the two-step, then use it", about: "The low dance hall holds out between new apartment blocks." }
  - { name: Zilker Botanical Garden, is: garden, area: South Austin, at: [30.2695, -97.7725], fame: 2, minutes: 65, tags: [nature], setting: outdoor, price: 1, hours: "09:00-14:00", best: morning,
      why: "Koi ponds and a bronze dinosaur", about: "One retired farmer built the Japanese garden by hand." }
eateries:
  - { name: Franklin Barbecue, area: Downtown, at: [30.2701, -97.7313], cuisine: [barbecue], price: 3, serves: [lunch], hours: "Tu-Su 11:00-15:00",
      why: "The brisket others are judged by", tip: "The queue takes about three hours, and it closes for part of August." }
  - { name: Terry Black's, area: South Austin, at: [30.2597, -97.7548], cuisine: [barbecue], price: 2, serves: [lunch, dinner], hours: "11:00-21:30",
      why: "Beef ribs with a bearable wait" }
  - { name: Matt's El Rancho, area: South Austin, at: [30.2450, -97.7793], cuisine: [tex-mex], price: 2, serves: [lunch, dinner], hours: "We-Mo 11:00-22:00", kids: great,
      why: "Enchiladas and Bob Armstrong dip" }
  - { name: Bouldin Creek Cafe, area: South Austin, at: [30.2465, -97.7568], cuisine: [vegetarian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-21:00",
      why: "Meatless tacos on South First" }
  - { name: Texas Chili Parlor, area: University, at: [30.2773, -97.7418], cuisine: [texan], price: 1, serves: [lunch, dinner], hours: "11:00-23:00",
      why: "Chilli without beans, by the Capitol" }
