name: Savannah
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [32.0770, -81.0925]
categories: [city]
tagline: Twenty-two squares hung with moss
expect: "Georgia's first town keeps its plan of 1733, with a small park every few blocks. Cotton and slavery paid for the houses, and the better tours say so. You may carry a drink in the street. Summer is steamy, and St Patrick's Day takes over the whole city."
highlights: [Bull Street from square to square, The avenues of Bonaventure Cemetery, A shared table at Mrs Wilkes]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [16, 18, 22, 26, 29, 32, 34, 33, 30, 26, 21, 18]
  lowC: [4, 6, 9, 13, 17, 21, 23, 23, 20, 14, 9, 6]
  rainDays: [7, 6, 6, 6, 6, 10, 10, 10, 8, 5, 5, 6]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 30, accessMinutes: 8, advice: "The historic district is flat and has a free shuttle. Outlying sights need a car or a ride app.", links: [[Historic District, Tybee Island, taxi, 35], [Thunderbolt, Tybee Island, taxi, 30], [Isle of Hope, Tybee Island, taxi, 40]] }
areas:
  - { name: Historic District, at: [32.0760, -81.0930], stay: true, about: "The grid from the river to Forsyth Park." }
  - { name: Thunderbolt, at: [32.0440, -81.0480], about: "Bluffs over the eastern marshes." }
  - { name: Isle of Hope, at: [31.9800, -81.0690], about: "Tidal creeks to the south." }
  - { name: Tybee Island, at: [32.0200, -80.8600], about: "The local beach town." }
hubs:
  - { name: Savannah/Hilton Head Airport, is: airport, code: SAV, at: [32.1355, -81.2105], by: taxi, minutes: 25, how: "Taxis wait outside baggage claim." }
dishes:
  - { name: a Lowcountry boil, for: meal, about: "Shrimp, sausage, corn and potatoes from one pot." }
  - { name: fried green tomatoes, for: snack, diets: [vegetarian], about: "Tart slices in a cornmeal crust." }
  - { name: pralines, for: snack, diets: [vegetarian], about: "Pecans set in sugar and cream, sampled warm." }
sights:
  - { name: Bull Street squares, aka: [Chippewa Square], is: quarter, area: Historic District, at: [32.0758, -81.0932], fame: 5, minutes: 80, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Five green rooms in a row", about: "Walk from the gold dome of City Hall south to Monterey Square." }
  - { name: Forsyth Park, is: park, area: Historic District, at: [32.0690, -81.0958], fame: 5, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great, everyDay: true,
      why: "The white fountain down an oak aisle", about: "A farmers' market uses the south end on Saturday mornings." }
  - { name: Bonaventure Cemetery, is: garden, area: Thunderbolt, at: [32.0450, -81.0500], fame: 4, minutes: 85, tags: [history, art], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Marble mourners above a tidal river", about: "The songwriter Johnny Mercer lies among the azaleas." }
  - { name: River Street, is: quarter, area: Historic District, at: [32.0815, -81.0900], fame: 4, minutes: 60, tags: [nightlife, history], setting: outdoor, price: 0, hours: "24/7", best: evening, effort: moderate,
      why: "Container ships passing cotton stores", about: "Steep stairs drop to a quay paved with ballast stones." }
  - { name: Owens-Thomas House, is: museum, area: Historic District, at: [32.0773, -81.0894], fame: 4, minutes: 70, tags: [history, architecture], setting: indoor, price: 3, hours: "Tu-Su 10:00-17:00",
      why: "A Regency villa and its slave quarters", about: "Tours begin with the people who were made to run it." }
  - { name: Cathedral of St John the Baptist, is: church, area: Historic District, at: [32.0734, -81.0912], fame: 4, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-11:30,13:00-16:30",
      why: "Starry vaults and Tyrolean glass", about: "It was rebuilt after a fire in 1898." }
  - { name: Wormsloe, aka: [Wormsloe Historic Site], is: nature, area: Isle of Hope, at: [31.9803, -81.0692], fame: 4, minutes: 100, tags: [nature, history], setting: outdoor, price: 2, hours: "09:00-16:45",
      why: "A tunnel of four hundred oaks", about: "The avenue leads to oyster-shell ruins by the marsh." }
  - { name: Mercer Williams House, is: museum, area: Historic District, at: [32.0713, -81.0955], fame: 3, minutes: 45, tags: [history, art], setting: indoor, price: 2, hours: "Mo,Th-Sa 10:30-16:00; Su 12:00-16:00", kids: dull,
      why: "The study from the true-crime bestseller", about: "Guides prefer to discuss the antiques." }
  - { name: Jepson Center, is: gallery, area: Historic District, at: [32.0783, -81.0953], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 3, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Modern art and a children's floor", about: "One ticket also covers the Telfair Academy and Owens-Thomas House." }
  - { name: American Prohibition Museum, is: museum, area: Historic District, at: [32.0806, -81.0945], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Hatchets, stills and a speakeasy", about: "Wax figures tell how the country went dry." }
  - { name: Tybee Island Lighthouse and beach, is: beach, area: Tybee Island, at: [32.0222, -80.8457], fame: 3, minutes: 150, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Shark teeth in the sand", about: "The striped tower charges for its 178 steps and shuts on Tuesdays." }
  - { name: Fort Pulaski, is: castle, area: Tybee Island, at: [32.0273, -80.8903], fame: 3, minutes: 85, tags: [history], setting: outdoor, price: 1, hours: "09:00-16:30; Jan 1 off", kids: great,
      why: "Shell holes that ended brick forts", about: "Rifled cannon breached it in thirty hours in 1862." }
eateries:
  - { name: Mrs Wilkes Dining Room, area: Historic District, at: [32.0727, -81.0958], cuisine: [southern], price: 3, serves: [lunch], hours: "Mo-Fr 11:00-14:00; Jan off",
      why: "Twenty bowls on a table for ten" }
  - { name: The Olde Pink House, area: Historic District, at: [32.0795, -81.0893], cuisine: [southern], price: 3, serves: [dinner], hours: "17:00-22:00", book: advised,
      why: "Crisp flounder in a Georgian mansion" }
  - { name: Crystal Beer Parlor, area: Historic District, at: [32.0733, -81.0985], cuisine: [american], price: 2, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Crab stew in red booths since 1933" }
  - { name: Leopold's Ice Cream, area: Historic District, at: [32.0785, -81.0890], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "11:00-22:00", kids: great,
      why: "Tutti frutti from a marble fountain" }
  - { name: Vinnie Van Go-Go's, area: Historic District, at: [32.0812, -81.0958], cuisine: [pizza], price: 1, serves: [dinner], diets: [vegetarian], hours: "17:00-22:00",
      why: "Huge slices, cash only" }
