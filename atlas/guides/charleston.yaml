name: Charleston
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [32.7810, -79.9320]
categories: [city]
tagline: Side porches and a hard history
expect: "Charleston's peninsula holds street after street of Georgian houses, built on rice and on the busiest slave port in North America. Its museums now face that squarely, and its restaurants are among the best in the South. Rooms are costly, summers are oppressive, and high tides flood low streets."
highlights: [The lanes south of Broad, The boat to Fort Sumter, Oysters and she-crab soup]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 4]
climate:
  highC: [15, 17, 20, 24, 28, 31, 32, 31, 29, 25, 20, 17]
  lowC: [5, 7, 10, 14, 19, 23, 24, 24, 22, 16, 10, 7]
  rainDays: [7, 6, 6, 6, 6, 9, 10, 10, 8, 5, 5, 7]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 28, accessMinutes: 8, advice: "Walk the peninsula, minding the uneven flagstones. Plantations and beaches need a car or a ride app.", links: [[Lower peninsula, Ashley River, taxi, 40], [Upper King, Ashley River, taxi, 40], [James Island, Ashley River, taxi, 35], [Sullivan's Island, Ashley River, taxi, 55]] }
areas:
  - { name: Lower peninsula, aka: [French Quarter], at: [32.7765, -79.9295], stay: true, about: "The oldest streets, from the market to the Battery." }
  - { name: Upper King, at: [32.7900, -79.9360], stay: true, about: "Restaurants, museums and the ferry wharf." }
  - { name: Ashley River, at: [32.8880, -80.1100], about: "Former rice plantations upstream." }
  - { name: James Island, at: [32.7630, -79.9730], about: "Suburbs across the Ashley." }
  - { name: Sullivan's Island, at: [32.7590, -79.8430], about: "A quiet barrier island." }
hubs:
  - { name: Charleston Airport, is: airport, code: CHS, at: [32.8845, -80.0370], by: taxi, minutes: 25, how: "Cabs and ride apps follow Interstate 26 to its end." }
dishes:
  - { name: shrimp and grits, for: meal, about: "A fishermen's breakfast promoted to dinner." }
  - { name: she-crab soup, for: meal, about: "Cream, crab roe and a dash of sherry." }
  - { name: benne wafers, for: snack, diets: [vegetarian], about: "Thin biscuits of the sesame that Africans brought." }
sights:
  - { name: The Battery, aka: [White Point Garden], is: viewpoint, area: Lower peninsula, at: [32.7698, -79.9300], fame: 5, minutes: 55, tags: [architecture, views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Mansions along a sea wall", about: "Residents watched the Civil War begin from these porches." }
  - { name: Fort Sumter boat trip, is: boat, area: Upper King, at: [32.7905, -79.9253], fame: 5, minutes: 150, tags: [history, views], setting: outdoor, price: 3, hours: "10:45-13:15,14:15-16:45; Mar-Nov 09:15-11:45,14:30-17:00; Jan 1 off", book: advised, kids: great,
      why: "The target of the war's first shot", about: "A few ferries a day leave Liberty Square and allow an hour ashore." }
  - { name: Rainbow Row, is: quarter, area: Lower peninsula, at: [32.7755, -79.9273], fame: 5, minutes: 40, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Thirteen houses in sugared colours", about: "Carry on along Tradd Street for gardens behind iron gates." }
  - { name: International African American Museum, is: museum, area: Upper King, at: [32.7885, -79.9260], fame: 4, minutes: 120, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", book: advised,
      why: "Raised above the wharf where ships landed", about: "One gallery is given to the Gullah Geechee of the coast." }
  - { name: Charleston City Market, is: market, area: Lower peninsula, at: [32.7807, -79.9310], fame: 4, minutes: 45, tags: [shopping], setting: mixed, price: 0, hours: "09:30-17:00", best: morning,
      why: "Sweetgrass baskets sewn as you watch", about: "Brick sheds run for four blocks." }
  - { name: Aiken-Rhett House, is: museum, area: Upper King, at: [32.7914, -79.9349], fame: 4, minutes: 70, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Left peeling, just as it was found", about: "The work yard and quarters of the enslaved are intact." }
  - { name: Middleton Place, is: garden, area: Ashley River, at: [32.8998, -80.1370], fame: 4, minutes: 180, tags: [nature, history], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "Terraces, camellias and alligators", about: "Enslaved workers dug the formal gardens from 1741." }
  - { name: Old Slave Mart Museum, is: museum, area: Lower peninsula, at: [32.7778, -79.9284], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-17:00", kids: dull,
      why: "A showroom where people were sold", about: "Panels set out the workings of the domestic trade." }
  - { name: Waterfront Park, is: park, area: Lower peninsula, at: [32.7785, -79.9253], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "07:00-21:30", best: evening, daylight: false, kids: great,
      why: "Paddle in the pineapple fountain", about: "The pier catches the harbour breeze." }
  - { name: Gibbes Museum of Art, is: gallery, area: Lower peninsula, at: [32.7786, -79.9315], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00; Su 13:00-17:00",
      why: "Portrait miniatures by the hundred", about: "Southern painting hangs beneath a stained-glass dome." }
  - { name: McLeod Plantation, is: museum, area: James Island, at: [32.7628, -79.9727], fame: 3, minutes: 90, tags: [history], setting: outdoor, price: 2, hours: "Tu-Su 09:00-16:00",
      why: "The tour that starts with the cabins", about: "Descendants of the enslaved lived in them until 1990." }
  - { name: Sullivan's Island beach, is: beach, area: Sullivan's Island, at: [32.7570, -79.8420], fame: 3, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Wide sand with no hotels", about: "There are no lifeguards, and the inlets at each end are dangerous." }
eateries:
  - { name: FIG, area: Lower peninsula, at: [32.7824, -79.9315], cuisine: [southern], price: 4, serves: [dinner], hours: "Tu-Sa 17:00-22:00", book: required,
      why: "Local fish on Meeting Street" }
  - { name: Poogan's Porch, area: Lower peninsula, at: [32.7781, -79.9318], cuisine: [southern], price: 3, serves: [lunch, dinner], hours: "09:00-14:30,17:00-21:30",
      why: "Biscuits in a yellow Victorian house" }
  - { name: Leon's Oyster Shop, area: Upper King, at: [32.7968, -79.9445], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", kids: great,
      why: "Fried chicken in a former body shop" }
  - { name: Basic Kitchen, area: Upper King, at: [32.7820, -79.9350], cuisine: [american], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-15:00,17:30-21:00; Su 10:00-15:00",
      why: "Vegetable bowls on Wentworth Street" }
